export const SERVER_IPV4 = '10.77.0.80';
export const SERVER_IPV6 = 'fd77::80';
export const ECHO_PORT = 7;
export const DNS_PORT = 53;
