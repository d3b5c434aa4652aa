shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, base: wedge}
species:
  - id: 277
    latin: Elliottia pyroliflora
    name: Copperbush
    synonyms: [Cladothamnus pyroliflorus]
    states: OR WA
    frequency: scarce
    plant: {habit: shrub, form: bushy, height_ft: [2, 8], spread: 1.1}
    leaf: {arrangement: [alternate, whorled], length_in: [0.75, 2], outline: [oblanceolate, elliptic], ratio: 3, tip: [round, acute, bristle], veins: faint, stalk: 0.04, color: light, underside: [pale, green], autumn: yellow, details: clustered}
    flower: {color: [orange, pink], type: star, size_in: 1, petals: 5}
    fruit: {type: capsule, color: [brown, red-brown], size_in: 0.25, ratio: 0.8, parts: 5, details: calyx}
    bark: {type: peeling, color: cinnamon, twig: tan}
    account:
      look_for: Single copper-colored flowers with a curled style, above pale waxy leaves on peeling coppery stems.
      description: A shrub of cold, rain-soaked mountains, much commoner in coastal Alaska and British Columbia than at this southern end of its range. It hides among huckleberries and false azalea, whose foliage is much the same shape.
      size: Usually 2 to 6 ft tall, seldom as much as 8 ft.
      leaves: Alternate but appearing whorled at the tips, ¾ to 2 in long, hairless, untoothed and almost stalkless, with a minute point on the rounded end.
      flowers: About 1 in wide, with 5 separate, spreading, salmon to bronze petals, at the ends of shoots from June to August.
      fruit: A round, slightly flattened capsule ¼ in wide, framed by narrow sepals.
      bark: Loose and copper brown, stripping off lengthwise.
      twigs: Slim, light brown and faintly angled.
      habitat: Stream banks, bog edges and moist subalpine openings in the Olympics, northern Cascades and northern Oregon Coast Range.
    similar:
      Rhododendron menziesii: Leaves and twigs are sticky-hairy, and the flowers are small hanging urns.
      Rhododendron albiflorum: Shiny leaves bear rusty hairs, and the flowers are white cups.
  - id: 278
    latin: Elliottia racemosa
    name: Georgia plume
    other_names: [Elliottia, Southern plume]
    states: GA SC
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [8, 35], spread: 0.55}
    leaf: {length_in: [2, 5], outline: [elliptic, oblong, oblanceolate], ratio: 2.5, tip: [acute, bristle], veins: looping, stalk: 0.12, color: green, underside: [pale, hairy]}
    flower: {color: white, type: star, size_in: 0.8, cluster: raceme, petals: 4, posture: erect}
    fruit: {type: capsule, color: brown, size_in: 0.4, ratio: 0.8, cluster: raceme, parts: 4}
    bark: {type: furrowed, color: gray, twig: red-brown, relief: fine}
    account:
      look_for: Tall plumes of white flowers with curled, strap-shaped petals, topping a small tree on a Georgia sand ridge.
      description: One of the rarest native trees, surviving wild at a few dozen places in Georgia and no longer known in South Carolina. It seldom sets good seed, and many stands are a single clone renewed by root sprouts.
      size: Usually 8 to 20 ft tall, exceptionally 35 ft.
      leaves: Alternate, untoothed and 2 to 5 in long, tapered at both ends and finished with a tiny bristle. The underside is paler and often softly hairy.
      flowers: Each has 4 or sometimes 5 petals about ½ in long; they stand in clusters up to 1 ft tall in June and July.
      fruit: A round brown capsule under ½ in wide, holding flat, wing-edged seeds.
      bark: Gray and smooth in youth, narrowly furrowed later.
      twigs: Slender and reddish brown, downy when they first grow.
      habitat: Dry oak ridges, sandhills near rivers and sandstone outcrops.
    similar:
      Oxydendrum arboreum: Leaves are finely toothed, and its urn-shaped flowers hang in drooping sprays.
      Diospyros virginiana: Leaves are rounded at the base and lack a bristle tip; the bark is dark and blocky.
