species:
  - id: 3
    latin: Liquidambar styraciflua
    name: Sweetgum
    other_names: [American sweetgum, Redgum, Star-leaved gum]
    states: AL AR CT DC DE FL GA IL IN KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: tree, form: pyramidal, height_ft: [60, 120], spread: 0.55}
    leaf: {type: palmate-lobed, arrangement: alternate, persistence: deciduous, length_in: [3, 7], outline: round, ratio: 0.95, margin: fine, base: heart, veins: palmate, stalk: 0.8, lobes: [5, 7], lobe_tip: pointed, sinus: 0.55, color: green, underside: green, autumn: wine, scent: strong, details: glossy}
    flower: {color: [yellow-green]}
    fruit: {type: ball, also: nut, color: [brown, green], size_in: 1.25, posture: hanging, details: [spiny, stalked]}
    bark: {type: furrowed, color: gray-brown, twig: red-brown}
    account:
      look_for: Glossy star-shaped leaves set singly along the twig, and prickly seed balls underfoot.
      description: A tall, straight tree of southern lowlands, cone-shaped when young and rounder with age. It is among the first hardwoods to take over an old field. In fall a single crown can show yellow, red and deep purple at once.
      size: Usually 60 to 100 ft tall, reaching 120 ft on rich bottomland, with a trunk 2 to 4 ft thick.
      leaves: Alternate, 3 to 7 in long and as wide, with 5 or sometimes 7 pointed, finely toothed lobes. They are long-stalked, shiny above, and smell of resin when crushed.
      flowers: Tiny and yellow-green, packed in balls as the leaves unfold from March to May. Male balls stand in an upright cluster; the female ball hangs below.
      fruit: A woody, spiky ball of capsules 1 to 1½ in across on a long stalk. It turns from green to brown in fall and often hangs through winter.
      bark: Gray-brown, deeply furrowed into narrow, slightly scaly ridges.
      twigs: Green to red-brown, often growing corky wings in their second year. The end bud is large and shiny.
      habitat: Floodplains, swamp edges, moist woods and old fields, mostly below 2,500 ft.
    similar:
      Acer saccharum: Leaves are opposite, with a few large teeth instead of many fine ones.
      Acer rubrum: Leaves are opposite, whitish beneath and mostly three-lobed.
