export { NotFound as default } from '@/components/nav/not-found';
