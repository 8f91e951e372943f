"""Signs App Store payloads with a self-made certificate chain."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

APP_ID = 1234567890
BUNDLE_ID = "app.tripoint.mobile"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


class CertifiedKey:
    def __init__(self, common_name, *, issuer=None, marker_oid=None, is_authority=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2026, 1, 1, tzinfo=UTC))
            .not_valid_after(datetime(2028, 1, 1, tzinfo=UTC))
            .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
            .add_extension(build_key_usage(is_authority), critical=True)
        )
        extensions = [
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()),
        ]
        if marker_oid:
            der_null = b"\x05\x00"
            extensions.append(
                x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), der_null)
            )
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign(issuer.key, SHA256()).public_bytes(Encoding.DER)


def build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


class AppStoreSigner:
    """Signs at the current time of `clock`. Dates in a payload may be datetimes."""

    def __init__(self, clock):
        self._clock = clock
        self._first_purchase_time = clock.now()
        self.root = CertifiedKey("Root")
        self.intermediate = CertifiedKey(
            "Intermediate", issuer=self.root, marker_oid=INTERMEDIATE_OID
        )
        self.leaf = CertifiedKey(
            "Leaf", issuer=self.intermediate, marker_oid=LEAF_OID, is_authority=False
        )

    def sign_weekly(self, week_index=0, **overrides):
        purchased_at = self._first_purchase_time + timedelta(weeks=week_index)
        transaction = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": "tripoint_premium_weekly",
            "originalTransactionId": "1000",
            "transactionId": str(1000 + week_index),
            "purchaseDate": purchased_at,
            "expiresDate": purchased_at + timedelta(weeks=1),
        }
        return self.sign_payload(transaction | overrides)

    def sign_lifetime(self, **overrides):
        return self.sign_weekly(
            productId="tripoint_premium_lifetime",
            originalTransactionId="2000",
            transactionId="2000",
            expiresDate=None,
            **overrides,
        )

    def sign_notification(self, notification_type, signed_transaction=None, **renewal_info):
        data = {"bundleId": BUNDLE_ID, "appAppleId": APP_ID, "environment": "Production"}
        if signed_transaction:
            data["signedTransactionInfo"] = signed_transaction
        if renewal_info:
            data["signedRenewalInfo"] = self.sign_payload(
                {"environment": "Production", **renewal_info}
            )
        return self.sign_payload({"notificationType": notification_type, "data": data})

    def sign_payload(self, payload):
        claims = {
            key: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for key, value in {"signedDate": self._clock.now(), **payload}.items()
            if value is not None
        }
        chain = [self.leaf, self.intermediate, self.root]
        headers = {"x5c": [b64encode(item.certificate).decode() for item in chain]}
        return jwt.encode(claims, jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers)
