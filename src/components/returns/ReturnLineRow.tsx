import { multiplyAmount, type ProductQuantity } from "@dawnstand/contract";
import { View } from "react-native";
import { Panel } from "@/src/components/Panel";
import { ProductLine } from "@/src/components/ProductLine";
import { Typography } from "@/src/components/Typography";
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
