import os

# openpyxl reads this when it is first imported. It then uses the C XML parser, which takes a third
# less time than defusedxml's. `files.importer.xlsx_package` refuses DTDs before openpyxl sees them.
os.environ["OPENPYXL_DEFUSEDXML"] = "False"
