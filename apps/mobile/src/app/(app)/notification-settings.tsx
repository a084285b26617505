export { NotificationSettingsScreen as default } from '../../features/reminders/notification-settings-screen.tsx';
