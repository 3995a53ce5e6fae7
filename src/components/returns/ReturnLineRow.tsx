import { multiplyAmount, type ProductQuantity } from "@dawnstand/contract";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useFormatters } from "@/src/hooks/use-formatters";

export function ReturnLineRow({ product, qty }: ProductQuantity) {
  const { formatAmount, formatCount, formatDate } = useFormatters();
  return (
    <Panel isCompact testID="return-line">
      <ProductLine
        product={product}
        detail={formatDate(product.edition_date)}
        trailing={
          <View>
            <Typography variant="strong" align="right">{`× ${formatCount(qty)}`}</Typography>
            <Typography variant="caption" align="right">
              {formatAmount(multiplyAmount(product.price, qty))}
            </Typography>
          </View>
        }
      />
    </Panel>
  );
}
