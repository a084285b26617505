export { AuditEventsScreen as default } from '../../../features/audit/audit-events-screen.tsx';
