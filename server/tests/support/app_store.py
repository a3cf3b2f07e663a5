"""An App Store on loopback, with its own certificate chain and OCSP responder."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509 import ocsp
from cryptography.x509.oid import AuthorityInformationAccessOID

from tallyjar.billing.app_store import AppStoreClient
from tallyjar.settings import AppStoreSettings

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"


def serialize_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


class Certificate:
    def __init__(self, name, http_server, issuer=None, marker_oid=None):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        self.issuer = issuer or self
        self.is_revoked = False
        is_authority = marker_oid != LEAF_MARKER_OID
        serial_number = x509.random_serial_number()
        http_server.responses[f"/ocsp/{serial_number}"] = self.create_ocsp_response
        ocsp_url = x509.UniformResourceIdentifier(f"{http_server.url}/ocsp/{serial_number}")
        extensions = [
            x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False),
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(self.issuer.key.public_key()),
            x509.AuthorityInformationAccess(
                [x509.AccessDescription(AuthorityInformationAccessOID.OCSP, ocsp_url)]
            ),
        ]
        if marker_oid:
            extensions.append(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\5\0")
            )
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(self.issuer.name)
            .public_key(self.key.public_key())
            .serial_number(serial_number)
            .not_valid_before(datetime.now(UTC) - timedelta(days=1))
            .not_valid_after(datetime.now(UTC) + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        )
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign(self.issuer.key, SHA256())
        self.der = self.certificate.public_bytes(Encoding.DER)

    def create_ocsp_response(self, _request_body):
        now = datetime.now(UTC)
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                self.certificate,
                self.issuer.certificate,
                SHA256(),
                ocsp.OCSPCertStatus.REVOKED if self.is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now,
                next_update=now + timedelta(hours=1),
                revocation_time=now if self.is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, self.issuer.certificate)
            .sign(self.issuer.key, SHA256())
        )
        return 200, response.public_bytes(Encoding.DER)


class FakeAppStore:
    def __init__(self, http_server):
        self.http_server = http_server
        self.root = Certificate("Root", http_server)
        intermediate = Certificate("Intermediate", http_server, self.root, INTERMEDIATE_MARKER_OID)
        self.leaf = Certificate("Leaf", http_server, intermediate, LEAF_MARKER_OID)
        self.chain = [b64encode(item.der).decode() for item in (self.leaf, intermediate, self.root)]
        self.api_key = ec.generate_private_key(ec.SECP256R1())

    def sign_payload(self, **fields):
        payload = {
            "bundleId": "app.tallyjar",
            "environment": "Production",
            "transactionId": "1001",
            "originalTransactionId": "1000",
            **fields,
        }
        return jwt.encode(
            payload, jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers={"x5c": self.chain}
        )

    def set_lifetime_purchase(self, **fields):
        """Returns the signed transaction, which the API reports from now on."""
        transaction = self.sign_payload(productId="app.tallyjar.premium.lifetime", **fields)
        path = f"/{fields.get('environment', 'Production')}/inApps/v1/transactions/1000"
        self.http_server.responses[path] = (200, {"signedTransactionInfo": transaction})
        return transaction

    def set_subscription(self, status, grace_period_end=None, **fields):
        transaction = self.sign_payload(productId="app.tallyjar.premium.yearly", **fields)
        item = {
            "originalTransactionId": "1000",
            "status": status.value,
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload(gracePeriodExpiresDate=grace_period_end),
        }
        path = "/Production/inApps/v1/subscriptions/1000"
        self.http_server.responses[path] = (200, {"data": [{"lastTransactions": [item]}]})
        return transaction

    def create_client(self, directory):
        url = self.http_server.url

        class LoopbackApiClient(AppStoreServerAPIClient):
            """The library has no setting for its base URL."""

            def __init__(self, signing_key, key_id, issuer_id, bundle_id, environment):
                super().__init__(signing_key, key_id, issuer_id, bundle_id, environment)
                self.loopback_url = f"{url}/{environment.value}"

            def _get_full_url(self, path):
                return self.loopback_url + path

        (directory / "root.cer").write_bytes(self.root.der)
        (directory / "key.p8").write_bytes(serialize_private_key(self.api_key))
        settings = AppStoreSettings(
            app_store_app_id=1234,
            app_store_issuer_id="issuer",
            app_store_key_id="key",
            app_store_private_key_file=directory / "key.p8",
            app_store_root_certificate_file=directory / "root.cer",
        )
        return AppStoreClient(settings, LoopbackApiClient)
