export { redirectIncomingFile as redirectSystemPath } from '../features/transfer-plan/model/incomingFiles';
