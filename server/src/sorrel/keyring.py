"""Keyed hashes and encryption, under keys derived from the configured secrets."""

import hmac
import os
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from sorrel.settings import Settings

TOKEN_ALGORITHM = "HS256"  # noqa: S105 (not a password)
CIPHERTEXT_VERSION = b"\x01"
NONCE_SIZE = 12


def derive_key(secret: SecretStr, purpose: str) -> bytes:
    key_derivation = HKDF(algorithm=SHA256(), length=32, salt=None, info=purpose.encode())
    return key_derivation.derive(secret.get_secret_value().encode())


class Keyring:
    def __init__(self, settings: Settings) -> None:
        self.token_key = jwt.Key.load(derive_key(settings.token_secret, "token"), TOKEN_ALGORITHM)
        self._code_key = derive_key(settings.token_secret, "sign-in code")
        self._client_key = derive_key(settings.token_secret, "client address")
        self._email_key = derive_key(settings.email_hash_secret, "email")
        self._message_cipher = AESGCM(derive_key(settings.message_secret, "message body"))

    def hash_email(self, normalized_email: str) -> bytes:
        return hmac.digest(self._email_key, normalized_email.encode(), "sha256")

    def hash_code(self, email_hash: bytes, code: str) -> bytes:
        return hmac.digest(self._code_key, email_hash + code.encode(), "sha256")

    def hash_client_address(self, client_address: str) -> bytes:
        return hmac.digest(self._client_key, client_address.encode(), "sha256")

    def encrypt_body(self, message_id: UUID, body: str) -> bytes:
        """Return version, nonce and AES-256-GCM ciphertext, valid only for `message_id`."""
        nonce = os.urandom(NONCE_SIZE)
        ciphertext = self._message_cipher.encrypt(
            nonce, body.encode(), CIPHERTEXT_VERSION + message_id.bytes
        )
        return CIPHERTEXT_VERSION + nonce + ciphertext

    def decrypt_body(self, message_id: UUID, encrypted_body: bytes) -> str:
        version, payload = encrypted_body[:1], encrypted_body[1:]
        nonce, ciphertext = payload[:NONCE_SIZE], payload[NONCE_SIZE:]
        return self._message_cipher.decrypt(nonce, ciphertext, version + message_id.bytes).decode()
