/**
 * Every kind of finding, with its default severity and the check that raises
 * it. The bundled article whose `id` equals the kind explains it.
 */
export const FINDING_KINDS = {
  evil_twin: {severity: 'high', source: 'evilTwin'},

  wifi_wep: {severity: 'high', source: 'wifi'},
  wifi_open: {severity: 'medium', source: 'wifi'},
  wifi_wpa: {severity: 'medium', source: 'wifi'},
  wifi_wps: {severity: 'low', source: 'wifi'},

  host_risky: {severity: 'medium', source: 'sweep'},
  host_telnet: {severity: 'low', source: 'sweep'},
  host_new: {severity: 'low', source: 'sweep'},

  audit_screen_lock: {severity: 'high', source: 'audit'},
  audit_encryption: {severity: 'high', source: 'audit'},
  audit_patch_age: {severity: 'medium', source: 'audit'},
  audit_usb_debugging: {severity: 'medium', source: 'audit'},
  audit_wireless_debugging: {severity: 'medium', source: 'audit'},
  audit_user_certificates: {severity: 'medium', source: 'audit'},
  audit_developer_options: {severity: 'low', source: 'audit'},
  audit_proxy: {severity: 'low', source: 'audit'},

  honeypot_hit: {severity: 'medium', source: 'honeypot'},

  portal_invalid_certificate: {severity: 'high', source: 'portal'},
  portal_http: {severity: 'medium', source: 'portal'},

  exposure_password: {severity: 'high', source: 'exposure'},
  exposure_email: {severity: 'medium', source: 'exposure'},
};

const NETWORK_SCOPED_SOURCES = ['wifi', 'sweep', 'portal'];

/** Kinds that stop applying once the phone leaves an untrusted network. */
export const NETWORK_SCOPED_KINDS = Object.keys(FINDING_KINDS).filter(kind =>
  NETWORK_SCOPED_SOURCES.includes(FINDING_KINDS[kind].source),
);
