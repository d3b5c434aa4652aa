species:
  - id: 255
    latin: Andromeda polifolia
    name: Bog rosemary
    synonyms: [Andromeda glaucophylla]
    states: CT ID IL IN MA ME MI MN NH NJ NY OH PA RI VT WA WI WV
    frequency: occasional
    caution:
      poison: All parts contain grayanotoxins, which slow the heart and cause vomiting.
    plant: {habit: shrub, form: open, height_ft: [0.4, 2.5], spread: 1.4, density: sparse}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.75, 2], outline: [linear, lance, oblong], ratio: 7, margin: entire, tip: [acute, bristle], base: wedge, veins: faint, stalk: 0.05, color: blue-green, underside: [pale, white-felt], details: rolled}
    flower: {color: [pink, white], type: urn, size_in: 0.25, cluster: umbel, petals: 5, count: 5, posture: hanging}
    fruit: {type: capsule, color: [brown, pink], size_in: 0.18, ratio: 0.8, cluster: umbel, count: 4, parts: 5, details: [bloom, beaked]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Narrow blue-green leaves with tightly rolled edges and white undersides, set singly on low stems in sphagnum.
      description: A sparse little evergreen whose creeping stems lie buried in bog moss, with only the leafy tips showing. It is named for the shape of its leaves alone, being scentless, poisonous and unrelated to garden rosemary.
      size: Usually 6 to 18 in tall, occasionally 2½ ft.
      leaves: Alternate, leathery and angled upward, ¾ to 2 in long and about ¼ in wide or less, with a sunken midrib and a tiny sharp tip.
      flowers: Pink or white globes ¼ in long, pinched at the mouth, nodding a few together at the stem tip in May and June.
      fruit: A squat, five-lobed capsule under ¼ in wide, waxy pink at first and drying brown.
      bark: Gray-brown and thin on the wiry older stems.
      twigs: Hairless and little branched, with a whitish bloom when new.
      habitat: Open bogs, fens and floating mats around northern ponds, often in the wettest parts.
    similar:
      Kalmia polifolia: Shiny leaves are opposite on two-edged twigs, and the flowers are open saucers.
      Rhododendron groenlandicum: Broader, aromatic leaves are thickly rusty-woolly beneath.
