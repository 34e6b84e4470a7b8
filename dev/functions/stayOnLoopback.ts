// The process in which the emulator discovers functions inherits none of the launcher's settings.
const DEAD_END = '127.0.0.1:1';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST ??= DEAD_END;
process.env.GCE_METADATA_IP ??= DEAD_END;
