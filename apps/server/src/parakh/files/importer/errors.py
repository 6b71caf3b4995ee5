SAVE_AS_ADVICE = "Open it in Excel, save it as an Excel Workbook (.xlsx) and upload that copy."


class WorkbookError(Exception):
    """The whole file cannot be imported. The message names the cause and what to do."""


class UnreadableWorkbookError(WorkbookError):
    def __init__(self) -> None:
        super().__init__(f"This file is damaged or is not an Excel workbook. {SAVE_AS_ADVICE}")


class EncryptedWorkbookError(WorkbookError):
    def __init__(self) -> None:
        super().__init__(
            "This workbook needs a password to open. In Excel, remove the password under "
            "File > Info > Protect Workbook, then upload it again."
        )


class OversizedWorkbookError(WorkbookError):
    def __init__(self, limit_description: str) -> None:
        super().__init__(
            f"This workbook is too large to read: it holds more than {limit_description}. "
            "Copy the sales rows into a new workbook and upload that."
        )


class CellError(Exception):
    """One cell is invalid. The message follows the column and the value: "is negative"."""
