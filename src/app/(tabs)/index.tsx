import { dashboardPart } from '@/components/dashboard/bundle';

export default dashboardPart('DashboardTab');
