"""Turns the bytes of a workbook into sales and row errors, without touching the database.

`workbook` opens the file, `header` finds the header, `text`, `numbers` and `dates` parse cells,
`rows` parses a row, and `reader` applies the rules that span a sheet or the whole file.

The messages of `WorkbookError` and `CellError` are shown to the brand's admin as they are.
"""
