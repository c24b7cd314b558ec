export { QueueEditor as default } from '@/components/queue/queue-editor';
