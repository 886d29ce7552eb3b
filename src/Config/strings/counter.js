export default {
    person: "Person",
    everyone: "Everyone",
    pin: { erase: "Erase", typed: "{{typed}} of {{length}} digits typed" },
    approval: { title: "Approval needed", ask: "{{name}}, type your PIN to allow it this once." },
};
