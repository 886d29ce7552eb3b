import Fastify, { LogController } from "fastify";
import { MINUTE } from "./durations.js";
import { scheduleHousekeeping } from "./housekeeping.js";
import { addAccessControl } from "./http/access.js";
import { addBodyRules, BODY_BYTES } from "./http/bodies.js";
import { answerError } from "./http/errors.js";
import { addRequestLog, loggerOptions } from "./http/logging.js";
import { addOpenApi } from "./http/openApi.js";
import { addRateLimits } from "./http/rateLimits.js";
import { addTransportRules } from "./http/transport.js";
import { addWebApp } from "./http/webApp.js";
import { createMailer } from "./mail/mailer.js";
import authRoutes from "./routes/auth.js";
import exportRoutes from "./routes/export.js";
import healthRoutes from "./routes/health.js";
import photoRoutes from "./routes/photos.js";
import syncRoutes from "./routes/sync.js";
import teamRoutes from "./routes/team.js";

/** The whole HTTP application on an open vault, not yet listening. */
export const buildApp = async (vault, settings) => {
    const app = Fastify({
        https: settings.tls,
        trustProxy: settings.trustProxy,
        logger: loggerOptions(settings.logger),
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: BODY_BYTES,
        // Time enough to upload the largest photo at 16 kbit/s.
        requestTimeout: 30 * MINUTE,
        frameworkErrors: answerError,
    });
    app.decorate("vault", vault);
    app.decorate("clock", settings.clock ?? Date.now);
    app.decorate("mailer", settings.mailer ?? createMailer(settings));
    app.decorate("publicUrl", settings.publicUrl);

    app.setErrorHandler(answerError);
    addBodyRules(app);
    addRequestLog(app);
    await addTransportRules(app, settings);
    await addAccessControl(app);
    await addRateLimits(app, settings.limits);
    await settings.prepare?.(app);

    await addOpenApi(app);
    await app.register(healthRoutes, { demo: settings.demo });
    await app.register(authRoutes, { supportContact: settings.supportContact });
    for (const routes of [teamRoutes, photoRoutes, syncRoutes, exportRoutes]) {
        await app.register(routes);
    }
    await addWebApp(app, settings.webDir);
    scheduleHousekeeping(app, settings);
    return app;
};
