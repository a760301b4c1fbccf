"""The test logins and sample threads. All people and messages here are fictional."""

from dataclasses import dataclass
from datetime import timedelta

from sorrel.clinicians.schemas import NewClinician

TEST_PATIENT_EMAIL = "patient@sorrel.example"
TEST_CLINICIAN = NewClinician(
    email="clinician@sorrel.example", name="Dr Test Clinician", registration_number="TEST-0001"
)


@dataclass(frozen=True)
class SampleThread:
    patient_email: str
    age: timedelta
    questions: tuple[str, ...]
    reply: str | None = None
    is_pro: bool = False
    is_urgent: bool = False
    is_closed: bool = False


SAMPLE_THREADS = (
    SampleThread(
        "sample-1@sorrel.example",
        timedelta(minutes=50),
        ("My ankles have been swollen since the weekend and I've put on 3 kg. Is that my liver?",),
        is_urgent=True,
    ),
    SampleThread(
        "sample-2@sorrel.example",
        timedelta(hours=3),
        (
            "My FIB-4 came out at 1.67, which the app calls indeterminate.",
            "What should I ask my doctor for next?",
        ),
        is_pro=True,
    ),
    SampleThread(
        "sample-3@sorrel.example",
        timedelta(hours=20),
        ("I have a fatty liver. Is it all right to take paracetamol for a headache?",),
    ),
    SampleThread(
        "sample-4@sorrel.example",
        timedelta(days=2),
        ("Do I need to fast before my liver blood test on Thursday?",),
        reply="Usually not for liver tests alone, but other tests taken at the same time may need "
        "it. Please check with the clinic that booked it.",
    ),
    SampleThread(
        "sample-5@sorrel.example",
        timedelta(days=6),
        ("Where do I find the platelet count on my results?",),
        reply="It's in the full blood count, often shortened to PLT.",
        is_closed=True,
    ),
)
