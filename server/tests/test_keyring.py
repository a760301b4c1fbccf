from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from sorrel.context import Context
from sorrel.keyring import Keyring
from tests.conftest import create_test_settings
from tests.support.driver import PATIENT_EMAIL


def test_equal_bodies_have_different_ciphertexts(context: Context) -> None:
    keyring, message_id = context.keyring, uuid4()

    assert keyring.encrypt_body(message_id, "Text") != keyring.encrypt_body(message_id, "Text")


def test_ciphertext_is_bound_to_its_message(context: Context) -> None:
    ciphertext = context.keyring.encrypt_body(uuid4(), "Text")

    with pytest.raises(InvalidTag):
        context.keyring.decrypt_body(uuid4(), ciphertext)


def test_ciphertext_needs_the_message_secret(context: Context, database_url: str) -> None:
    other_keyring = Keyring(create_test_settings(database_url, message_secret="m" * 32))
    message_id = uuid4()

    with pytest.raises(InvalidTag):
        other_keyring.decrypt_body(message_id, context.keyring.encrypt_body(message_id, "Text"))


def test_email_hash_depends_on_its_secret(context: Context, database_url: str) -> None:
    other_keyring = Keyring(create_test_settings(database_url, email_hash_secret="e" * 32))

    assert other_keyring.hash_email(PATIENT_EMAIL) != context.keyring.hash_email(PATIENT_EMAIL)
