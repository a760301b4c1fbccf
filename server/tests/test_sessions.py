import jwt

from sorrel.clinicians.schemas import ClinicianSelector
from sorrel.clinicians.service import disable_clinician, enable_clinician
from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import CLINICIAN_EMAIL, Driver
from tests.support.fakes import FakeClock


async def test_sign_out_revokes_the_token(patient: Patient) -> None:
    await patient.http.post("/auth/sign-out")

    assert get_error_code(await patient.http.get("/account")) == "unauthorized"


async def test_sign_out_disconnects_only_that_session(driver: Driver, patient: Patient) -> None:
    other_device = await driver.connect_patient()

    await patient.http.post("/auth/sign-out")
    assert await patient.socket.wait_for_disconnect() == "server disconnect"

    assert "message" in await other_device.emit_message()


async def test_sign_out_others_revokes_the_token_of_another_device(
    driver: Driver, patient: Patient
) -> None:
    other_device = await driver.connect_patient()

    await patient.http.post("/auth/sign-out-others")

    assert get_error_code(await other_device.http.get("/backup")) == "unauthorized"


async def test_sign_out_others_disconnects_another_device(driver: Driver, patient: Patient) -> None:
    other_device = await driver.connect_patient()

    await patient.http.post("/auth/sign-out-others")

    assert await other_device.socket.wait_for_disconnect() == "server disconnect"


async def test_sign_out_others_keeps_the_calling_session(patient: Patient) -> None:
    (await patient.http.post("/auth/sign-out-others")).raise_for_status()

    assert "message" in await patient.emit_message()


async def test_sign_out_others_keeps_the_sessions_of_other_accounts(
    driver: Driver, patient: Patient
) -> None:
    other_patient = await driver.connect_patient("other@example.com")

    (await patient.http.post("/auth/sign-out-others")).raise_for_status()

    assert "message" in await other_patient.emit_message()


async def test_patient_token_expires_after_90_days(patient: Patient, clock: FakeClock) -> None:
    clock.advance(days=90)

    assert get_error_code(await patient.http.get("/account")) == "unauthorized"


async def test_clinician_token_expires_after_12_hours(
    clinician: Clinician, clock: FakeClock
) -> None:
    clock.advance(hours=12)

    assert get_error_code(await clinician.http.get("/account")) == "unauthorized"


async def test_expiry_disconnects_the_socket(start_server: StartServer, clock: FakeClock) -> None:
    driver = await start_server(session_check_interval_seconds=0.05)
    patient = await driver.connect_patient()

    clock.advance(days=90)

    assert await patient.socket.wait_for_disconnect() == "server disconnect"


async def test_token_signed_with_another_key_is_refused(driver: Driver, patient: Patient) -> None:
    claims = jwt.decode(patient.token, options={"verify_signature": False})
    http = driver.create_http_client(jwt.encode(claims, jwt.Key.load(b"k" * 32, "HS256"), "HS256"))

    assert get_error_code(await http.get("/account")) == "unauthorized"


async def test_token_without_a_signature_is_refused(driver: Driver, patient: Patient) -> None:
    header_and_claims, _, _ = patient.token.rpartition(".")
    http = driver.create_http_client(f"{header_and_claims}.")

    assert get_error_code(await http.get("/account")) == "unauthorized"


async def test_disabling_a_clinician_disconnects_the_socket(
    clinician: Clinician, context: Context
) -> None:

    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert await clinician.socket.wait_for_disconnect() == "server disconnect"


async def test_disabled_clinician_cannot_sign_in(
    driver: Driver, clinician: Clinician, context: Context
) -> None:
    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert get_error_code(await driver.sign_in(CLINICIAN_EMAIL)) == "account_disabled"


async def test_enabled_clinician_can_sign_in_again(
    driver: Driver, clinician: Clinician, context: Context
) -> None:
    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))
    await enable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert (await driver.sign_in(CLINICIAN_EMAIL)).json()["account"]["role"] == "clinician"


async def test_enabling_a_clinician_does_not_restore_old_tokens(
    clinician: Clinician, context: Context
) -> None:
    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))
    await enable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert get_error_code(await clinician.http.get("/account")) == "unauthorized"


async def test_revocation_during_a_lost_listener_connection_disconnects_the_socket(
    patient: Patient, context: Context
) -> None:
    async with context.database.connect_autocommit() as connection:
        terminated = await connection.exec_driver_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
        )

    await patient.http.post("/auth/sign-out")

    assert terminated.rowcount == 1
    assert await patient.socket.wait_for_disconnect() == "server disconnect"
