export { DashboardTab as default } from '@/components/dashboard/dashboard-tab';
