"""Field types of the records. Each `TypeAliasType` becomes a named schema in OpenAPI.

The patterns are valid in both Rust (Pydantic) and JavaScript (the generated zod schemas).
"""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from typing_extensions import TypeAliasType

_BELOW_ONE = r"0\.(?:0[1-9]|[1-9][0-9])"
_DATE = r"(?:19|2[0-9])[0-9]{2}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12][0-9]|3[01])"
_TIME = r"(?:[01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]"
# PostgreSQL cannot store NUL in a text column.
_WITHOUT_NUL = r"^[^\u0000]*$"


def _validate_calendar_date(value: str) -> str:
    """Rejects a day that the pattern allows and the month lacks, such as 30 February."""
    datetime.fromisoformat(value)
    return value


RecordId = TypeAliasType(
    "RecordId", Annotated[str, Field(min_length=1, max_length=80, pattern=r"^[A-Za-z0-9_.:-]+$")]
)
Amount = TypeAliasType(
    "Amount",
    Annotated[
        str,
        Field(
            pattern=rf"^(?:{_BELOW_ONE}|[1-9][0-9]{{0,8}}\.[0-9]{{2}})$",
            description="0.01 to 999999999.99, with exactly two decimals.",
        ),
    ],
)
SignedAmount = TypeAliasType(
    "SignedAmount",
    Annotated[
        str,
        Field(
            pattern=rf"^(?:0\.00|-?(?:{_BELOW_ONE}|[1-9][0-9]{{0,14}}\.[0-9]{{2}}))$",
            description="Up to 15 integer digits and exactly two decimals. Zero has no sign.",
        ),
    ],
)
LocalDate = TypeAliasType(
    "LocalDate",
    Annotated[
        str,
        Field(pattern=rf"^{_DATE}$", description="YYYY-MM-DD, from 1900 to 2999."),
        AfterValidator(_validate_calendar_date),
    ],
)
LocalDateTime = TypeAliasType(
    "LocalDateTime",
    Annotated[
        str,
        Field(
            pattern=rf"^{_DATE}T{_TIME}$",
            description="YYYY-MM-DDTHH:mm:ss, wall-clock time without an offset.",
        ),
        AfterValidator(_validate_calendar_date),
    ],
)
Name = TypeAliasType(
    "Name", Annotated[str, Field(min_length=1, max_length=60, pattern=_WITHOUT_NUL)]
)
Note = TypeAliasType("Note", Annotated[str, Field(max_length=200, pattern=_WITHOUT_NUL)])
Int32 = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]

PlanMode = TypeAliasType(
    "PlanMode",
    Literal[
        "day365", "week52", "twelve", "fixed", "free", "flexible", "anywhere", "random", "flexSave"
    ],
)
PaletteColor = TypeAliasType(
    "PaletteColor", Literal["blue", "teal", "orange", "purple", "pink", "green", "indigo", "grey"]
)
CategoryType = TypeAliasType("CategoryType", Literal["expense", "income"])
LabelKind = TypeAliasType("LabelKind", Literal["member", "merchant", "project"])
AccountKind = TypeAliasType("AccountKind", Literal["cash", "bank", "card", "ewallet", "other"])
EntryType = TypeAliasType("EntryType", Literal["expense", "income", "transfer"])
EntrySource = TypeAliasType("EntrySource", Literal["manual", "auto", "import"])
DebtDirection = TypeAliasType("DebtDirection", Literal["borrowed", "lent"])
RepeatInterval = TypeAliasType("RepeatInterval", Literal["daily", "weekly", "monthly"])
TabOrder = TypeAliasType("TabOrder", Literal["savingsFirst", "booksFirst"])
CurrencyCode = TypeAliasType(
    "CurrencyCode",
    Literal[
        "CNY", "USD", "EUR", "GBP", "JPY", "KRW", "HKD", "TWD", "MOP", "SGD", "MYR",
        "THB", "VND", "IDR", "PHP", "INR", "AUD", "NZD", "CAD", "CHF", "BRL", "MXN",
    ],
)  # fmt: skip
