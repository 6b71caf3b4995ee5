"""The demo brand's products."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

Packaging = Literal["bottle", "tube", "jar", "carton"]

# By the product type in the SKU. Every other type is a bottle.
_PACKAGINGS: dict[str, Packaging] = {"FW": "tube", "TP": "tube", "CP": "jar", "SS": "carton"}


@dataclass(frozen=True)
class DemoProduct:
    sku: str
    name: str
    category: str
    price: Decimal
    batches: tuple[str, ...]
    color: str
    sales_weight: int

    @property
    def packaging(self) -> Packaging:
        return _PACKAGINGS.get(self.sku.split("-")[1], "bottle")


def _create_product(
    sku: str, name: str, category: str, price: int, batch_prefix: str, color: str, sales_weight: int
) -> DemoProduct:
    batches = tuple(f"{batch_prefix}{number:02}" for number in (4, 17, 38))
    return DemoProduct(sku, name, category, Decimal(price), batches, color, sales_weight)


PRODUCTS = [
    _create_product("KH-HO-200", "Amla Hair Oil 200 ml", "Hair care", 185, "AH-22", "#36BF66", 10),
    _create_product("KH-HO-100", "Amla Hair Oil 100 ml", "Hair care", 99, "AH-21", "#36BF66", 7),
    _create_product("KH-SH-180", "Reetha Shampoo 180 ml", "Hair care", 210, "RS-14", "#2FA6A0", 5),
    _create_product("KH-FW-100", "Neem Face Wash 100 g", "Skin care", 149, "NF-09", "#8DBF36", 8),
    _create_product("KH-SS-075", "Sandal Soap 4 × 75 g", "Skin care", 168, "SS-77", "#D1A24A", 6),
    _create_product("KH-TP-150", "Clove Toothpaste 150 g", "Oral care", 95, "CT-33", "#BF6536", 12),
    _create_product("KH-MW-250", "Tulsi Mouthwash 250 ml", "Oral care", 130, "TM-05", "#4AB8D1", 2),
    _create_product("KH-CP-500", "Chyawanprash 500 g", "Wellness", 340, "CP-11", "#BF9136", 3),
    _create_product("KH-BL-100", "Baby Lotion 100 ml", "Baby care", 210, "BL-04", "#3692BF", 3),
]
PRODUCTS_BY_SKU = {product.sku: product for product in PRODUCTS}
