export { SubjectScreen as default } from '@/components/focus/SubjectScreen';
