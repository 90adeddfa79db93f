import {execFileSync} from 'node:child_process';
import path from 'node:path';

/** Creates a test certificate authority and one server key in `host.directory`. */
export const createAuthority = host => {
  const getPath = fileName => path.join(host.directory, fileName);
  const runOpenssl = commandLine =>
    execFileSync('openssl', commandLine.split(' '), {
      cwd: host.directory,
      stdio: 'pipe',
    });

  runOpenssl('ecparam -name prime256v1 -genkey -out authority.key');
  runOpenssl('ecparam -name prime256v1 -genkey -out server.key');
  runOpenssl(
    'req -x509 -key authority.key -subj /CN=TestCA -out authority.pem',
  );

  /** Returns the path of a new certificate. With a `dayCount` of 0 it has already expired. */
  const issueCertificate = (
    name,
    {alternativeNames = 'DNS:portal.test', dayCount = 30, isSelfSigned = false},
  ) => {
    const signer = isSelfSigned
      ? '-signkey server.key'
      : '-CA authority.pem -CAkey authority.key';
    host.writeFile(`${name}.ext`, `subjectAltName=${alternativeNames}`);
    runOpenssl(`req -new -key server.key -subj /CN=${name} -out ${name}.csr`);
    runOpenssl(
      `x509 -req -in ${name}.csr ${signer} -days ${dayCount} -extfile ${name}.ext -out ${name}.pem`,
    );
    return getPath(`${name}.pem`);
  };

  return {
    certificatePath: getPath('authority.pem'),
    serverKeyPath: getPath('server.key'),
    issueCertificate,
  };
};
