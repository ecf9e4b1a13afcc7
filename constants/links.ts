export const URL_SCHEME = 'minikent';
