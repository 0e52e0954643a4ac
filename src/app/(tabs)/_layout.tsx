export { Sections as default } from '@/components/nav/sections';
