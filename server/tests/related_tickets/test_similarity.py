import pytest

SIGNATURE = "\n\nKind regards,\nTest Owner\nExample Garden Centre, Station Road, Northfield"


@pytest.fixture
def check_related(factory, store, other_store, list_related_tickets):
    """Return a function that tells whether two (subject, body) pairs are related."""

    async def are_related(first, second):
        ticket = await factory.create_ticket(store, subject=first[0], body=first[1])
        await factory.create_ticket(other_store, subject=second[0], body=second[1])
        return bool((await list_related_tickets(ticket))["unresolved"])

    return are_related


async def test_different_words_for_one_fault_are_related(check_related):
    assert await check_related(
        ("PDQ won’t connect", "It times out on every sale."),
        ("Chip and pin offline", "The card reader keeps timing out."),
    )


async def test_error_code_matches_with_or_without_its_hyphen(check_related):
    assert await check_related(
        ("Fuel pump stopped", "It shows P-204."), ("Pump 3", "Error p204 on the display.")
    )


async def test_equipment_outside_the_vocabulary_is_related_by_its_words(check_related):
    assert await check_related(
        ("Kitchen display empty", "No food tickets reach the kitchen."),
        ("Kitchen displays", "Our food tickets stopped reaching the chefs."),
    )


async def test_different_faults_of_the_same_equipment_are_not_related(check_related):
    assert not await check_related(
        ("Card reader cracked", "It fell off till 2."), ("Card reader offline", "On till 1.")
    )


async def test_the_same_symptom_of_different_equipment_is_not_related(check_related):
    assert not await check_related(
        ("Printer offline", "It won't connect."), ("Cameras offline", "They won't connect.")
    )


async def test_service_request_is_not_related_to_a_fault(check_related):
    assert not await check_related(
        ("Email login", "Please set up an email login."),
        ("Email login", "I can't log in to email."),
    )


async def test_question_is_not_related_to_a_fault(check_related):
    assert not await check_related(
        ("Till update", "When is the next till update?"),
        ("Till update", "It crashed after the update."),
    )


async def test_shared_signature_does_not_relate_tickets(check_related):
    assert not await check_related(
        ("Door alarm", f"It beeps.{SIGNATURE}"), ("Fridge sensor", f"It reads zero.{SIGNATURE}")
    )


@pytest.mark.parametrize(
    "text",
    [
        ("Urgent", "Please help, it is still not working!"),
        ("🙏", "???"),
        ("Por favor", "Esta es una de las que nos tienen para los otros."),
        ("x" * 200, "9" * 10_000),
    ],
)
async def test_text_that_names_no_problem_is_not_even_related_to_its_copy(check_related, text):
    assert not await check_related(text, text)
