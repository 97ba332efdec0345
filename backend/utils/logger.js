import winston from 'winston';

const { combine, json, printf, timestamp } = winston.format;

export const logger = winston.createLogger({ transports: [new winston.transports.Console()] });

export function configureLogger({ production, logLevel }) {
  logger.silent = logLevel === 'silent';
  logger.level = logger.silent ? 'error' : logLevel;
  logger.format = production ? combine(timestamp(), json()) : printf(({ message }) => message);
}

/** Logs an error's kind and place. Its message is left out, since it may quote what a person typed. */
export function logFailure(what, error) {
  const frames = String(error.stack).match(/^\s+at .*$/gm) ?? [];
  const code = error.original?.code ?? error.code;
  logger.error([`${what} failed: ${error.name}${code ? ` ${code}` : ''}`, ...frames].join('\n'));
}
