from uuid import uuid4

# One record of each collection, with a value in every nullable field.
FIELDS_BY_COLLECTION = {
    "plans": {
        "name": "Trip to 京都", "mode": "day365", "baseAmount": "1.00", "target": "66795.00",
        "startDate": "2027-01-01", "periodCount": 365, "icon": "airplane", "color": "teal",
        "deadline": "2027-12-31", "archivedAt": "2028-01-01T00:00:00", "createdAt": 1798761600000,
    },
    "planSlots": {
        "planId": "plan", "index": 0, "dueDate": "2028-02-29", "amount": "0.01", "done": True,
        "doneAt": "2027-01-01T23:59:59", "note": "Sold a bike",
    },
    "ledgers": {
        "name": "Home", "icon": "home", "color": "blue", "builtIn": False, "sortIndex": -1,
    },
    "categories": {
        "type": "expense", "name": "Coffee", "icon": "coffee", "color": "orange",
        "parentId": "category.expense.food", "budgetMonthly": "100.00", "builtIn": False,
        "sortIndex": 2147483647,
    },
    "labels": {"kind": "member", "name": "Ana"},
    "accounts": {
        "name": "Card", "kind": "card", "openingBalance": "-999999999999999.99",
        "openedOn": "1900-01-01", "includeInNet": True, "sortIndex": 0,
    },
    "balanceAdjustments": {
        "accountId": "account", "amount": "0.00", "occurredAt": "2999-12-31T23:59:59",
    },
    "entries": {
        "ledgerId": "ledger.daily", "type": "expense", "amount": "12.50",
        "categoryId": "category.expense.food", "accountId": "account", "toAccountId": "savings",
        "occurredAt": "2027-04-29T07:30:00", "labelIds": ["NULL", "label"], "note": "Lunch",
        "source": "import", "importHash": "9f86d081", "importBatchId": "batch",
        "affectsBalance": True,
    },
    "debts": {
        "direction": "lent", "counterparty": "Wei", "principal": "999999999.99", "instalments": 12,
        "instalmentAmount": "90.00", "dueDate": "2027-06-01", "accountId": "account",
        "openedOn": "2027-01-01", "note": "", "settledAt": "2027-05-01T12:00:00",
    },
    "debtPayments": {
        "debtId": "debt", "amount": "90.00", "accountId": "account",
        "occurredAt": "2027-02-01T09:00:00",
    },
    "autoRules": {
        "type": "income", "amount": "3000.00", "categoryId": "category.income.salary",
        "accountId": "account", "ledgerId": "ledger.daily", "repeat": "monthly", "active": True,
        "note": "Salary", "anchorDate": "2027-01-31", "effectiveFrom": "2027-02-01",
    },
    "settings": {"currency": "CNY", "tabOrder": "booksFirst"},
}  # fmt: skip


def create_record(collection, /, **overrides):
    fields = FIELDS_BY_COLLECTION[collection]
    return {"id": uuid4().hex, "updatedAt": 1000, "deleted": False, **fields, **overrides}


def create_entry(**overrides):
    return create_record("entries", **overrides)


def create_record_set():
    return {collection: [create_record(collection)] for collection in FIELDS_BY_COLLECTION}


def create_email():
    return f"{uuid4().hex}@example.com"
