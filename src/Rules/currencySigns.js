// The short sign of each currency that has one. Hermes cannot be asked for them: it ignores Intl's
// "narrowSymbol", and would write ₦ as NGN.
const TABLE = `
    AFN=؋ AMD=֏ AOA=Kz ARS=$ AUD=$ AZN=₼ BAM=KM BBD=$ BDT=৳ BMD=$ BND=$ BOB=Bs BRL=R$ BSD=$
    BWP=P BZD=$ CAD=$ CLP=$ CNY=¥ COP=$ CRC=₡ CUP=$ CZK=Kč DKK=kr DOP=$ EGP=E£ EUR=€ FJD=$ FKP=£
    GBP=£ GEL=₾ GHS=GH₵ GIP=£ GNF=FG GTQ=Q GYD=$ HKD=$ HNL=L HUF=Ft IDR=Rp ILS=₪ INR=₹ ISK=kr
    JMD=$ JPY=¥ KGS=⃀ KHR=៛ KMF=CF KPW=₩ KRW=₩ KYD=$ KZT=₸ LAK=₭ LBP=L£ LKR=Rs LRD=$ MGA=Ar
    MMK=K MNT=₮ MUR=Rs MXN=$ MYR=RM NAD=$ NGN=₦ NIO=C$ NOK=kr NPR=Rs NZD=$ PHP=₱ PKR=Rs PLN=zł
    PYG=₲ RON=lei RUB=₽ RWF=RF SBD=$ SEK=kr SGD=$ SHP=£ SRD=$ SSP=£ STN=Db SYP=£ THB=฿ TOP=T$
    TRY=₺ TTD=$ TWD=$ UAH=₴ USD=$ UYU=$ VND=₫ XAF=FCFA XCD=$ XCG=Cg. XOF=F\u202fCFA XPF=CFPF ZAR=R
    ZMW=ZK`;

const SIGNS = new Map(
    TABLE.trim()
        .split(/[ \n]+/)
        .map(word => [word.slice(0, 3), word.slice(4)]),
);

export const signOf = currency => SIGNS.get(currency) ?? currency;
