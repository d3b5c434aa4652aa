shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, tip: [round, acute], veins: looping, stalk: 0.05, color: light, autumn: yellow}
  flower: {color: [yellow, yellow-green], cluster: axil, count: 3, posture: hanging, details: [bare-twig, long-stamens]}
species:
  - id: 984
    latin: Dirca occidentalis
    name: Western leatherwood
    states: CA
    frequency: scarce
    rare: true
    caution:
      irritant: The bark and sap may irritate the skin.
      poison: The fruit and bark are poisonous.
    plant: {habit: shrub, form: upright, height_ft: [3, 9], spread: 0.8, density: sparse}
    leaf: {length_in: [1, 3], outline: [obovate, elliptic], ratio: 1.55, base: round, underside: [pale, hairy]}
    flower: {type: funnel, size_in: 0.4, petals: 4}
    fruit: {type: berry, color: [yellow-green, green], size_in: 0.35, ratio: 1.4}
    bark: {type: smooth, color: gray-brown, twig: brown}
    account:
      look_for: Lemon-yellow tassels hanging from bare, rubbery twigs in midwinter, in the hills around San Francisco Bay.
      description: This shrub grows wild in just six Bay Area counties, more than a thousand miles from its nearest relatives. It leafs out with the winter rains and goes dormant in late summer, when it is nearly impossible to find among the poison oak.
      size: From 3 to 9 ft tall, with a few erect stems.
      leaves: Alternate, soft and broadly oval, 1 to 3 in long, silky beneath when young.
      flowers: Small, four-lobed funnels with long stamens, in stalkless, nodding clusters from December to March.
      fruit: A yellowish green, one-seeded drupe about ⅓ in long, seldom plentiful.
      bark: Smooth, gray-brown and very tough.
      twigs: Pliable and jointed, with buds covered in silvery down.
      habitat: Moist, foggy, north-facing slopes in oak and bay woodland or chaparral.
    similar:
      Oemleria cerasiformis: Has longer leaves, hanging white flowers and ordinary stiff twigs.
      Toxicodendron diversilobum: Pacific poison oak, bare in the same season, has stubby side shoots and no yellow flowers.
  - id: 985
    latin: Dirca palustris
    name: Eastern leatherwood
    other_names: [Leatherwood, Wicopy, Ropebark, Moosewood]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: scarce
    caution:
      irritant: The fresh bark can redden and blister sensitive skin.
      poison: The bark and fruit are poisonous and cause violent vomiting.
    plant: {habit: shrub, form: bushy, height_ft: [3, 8], spread: 1, bare_trunk: 0.2, stems: 1}
    leaf: {length_in: [2, 4], outline: [obovate, elliptic, ovate], ratio: 1.6, base: wedge, underside: [pale, green]}
    flower: {type: tube, size_in: 0.35}
    fruit: {type: berry, color: [yellow-green, green, red], size_in: 0.4, ratio: 1.6, count: 2}
    bark: {type: smooth, color: gray, twig: tan}
    account:
      look_for: A chest-high shrub shaped like a miniature tree, with socketed twigs that bend like rubber.
      description: A slow, long-lived plant of old, rich forest, absent from most woods but sometimes plentiful where it does occur. The wood is soft and weak, yet the bark is so strong that it served Native peoples for bowstrings and cord.
      size: From 3 to 8 ft tall, usually on a single short, tapering trunk.
      leaves: Alternate, light green and untoothed, 2 to 4 in long. The very short stalk caps next year's bud, and fall color is clear yellow.
      flowers: Pale yellow tubes ⅓ in long, dangling in twos and threes from dark, furry bud scales in March and April.
      fruit: An oval drupe under ½ in long, greenish or faintly red, dropping by early summer.
      bark: Smooth, leathery and gray.
      twigs: Yellowish brown and swollen at each year's joint.
      habitat: Shaded ravines, stream terraces and moist hardwood slopes, often over limestone.
    similar:
      Lindera benzoin: Has pointed, spicy leaves and speckled twigs without swollen joints.
      Nyssa sylvatica: Saplings have glossy, longer-stalked leaves and stiff twigs.
