species:
  - id: 108
    latin: Iva frutescens
    name: Marsh elder
    other_names: [High-tide bush, Bigleaf marsh elder, Jesuit's bark]
    states: AL CT DE FL GA LA MA MD ME MS NC NH NJ NY PA RI SC TX VA
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [2, 11], spread: 1}
    leaf: {type: simple, arrangement: [opposite, alternate], persistence: [deciduous, evergreen], length_in: [1.25, 5], outline: [lance, elliptic, ovate], ratio: 3.5, margin: [toothed, coarse], tip: acute, base: wedge, veins: three, stalk: 0.12, color: green, underside: [hairy, green], scent: faint, details: fleshy}
    flower: {color: [green, white, cream]}
    fruit: {type: nutlets, color: [brown], size_in: 0.1, cluster: raceme}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A salt marsh shrub with thick, toothed, paired leaves and spikes of small, nodding green heads.
      description: Marsh elder traces the high-water line, growing where its roots escape all but the highest tides. It forms hedges along ditch banks in which red-winged blackbirds and marsh wrens nest. It is a wind-pollinated relative of ragweed, not of the elderberries.
      size: Usually 3 to 8 ft tall, from 2 ft on wet ground to 11 ft in the South.
      leaves: Opposite except among the flowers, 1¼ to 5 in long, dull, slightly fleshy and three-veined, with fine flat hairs.
      flowers: Greenish white buttons about ⅕ in wide, each below a narrow leaflike bract, from August to October.
      fruit: Dark, resin-dotted seeds with no down, in brown heads that hang on into winter.
      bark: The woody lower stems are gray-brown and fairly smooth.
      twigs: Green to purplish, lined and pithy, dying back in northern winters.
      habitat: Upper margins of salt and brackish marshes, causeways and muddy shores.
    similar:
      Baccharis halimifolia: All leaves are alternate, and female plants bear white fluff.
      Borrichia frutescens: Lower and grayer, with yellow daisies.
