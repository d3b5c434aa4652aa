species:
  - id: 564
    latin: Conradina canescens
    name: False rosemary
    other_names: [Beach rosemary, Gray false rosemary]
    states: AL FL MS
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 3.5], spread: 1.3, density: dense}
    leaf: {type: [heath, simple], arrangement: [opposite, whorled], persistence: evergreen, length_in: [0.25, 0.75], outline: linear, ratio: 7, margin: entire, tip: round, base: wedge, veins: faint, stalk: 0, color: gray-green, underside: [white-felt, hairy], scent: strong, details: [rolled, clustered]}
    flower: {color: [lavender, white, purple, pink], type: lipped, size_in: 0.5, cluster: axil, eye: purple}
    fruit: {type: nutlets, color: brown, size_in: 0.05, cluster: axil, details: [calyx, hairy]}
    bark: {color: gray-brown, type: fibrous, twig: gray}
    account:
      look_for: A low gray shrub on white sand, with soft, minty-smelling needles and spotted lavender flowers.
      description: This woody mint is plentiful along a short stretch of the northern Gulf Coast, where it grows with sand live oak and sand pine. In spring, whole bushes turn a hazy purple and are busy with native bees. It needs open sun and fades away where the scrub grows tall.
      size: Usually 1 to 2½ ft tall, sometimes 3½ ft.
      leaves: Opposite and bunched, ¼ to ¾ in long, downy, with the edges rolled tightly under.
      flowers: Lavender, pinkish or whitish, about ½ in long and sharply bent, with a dark-dotted lower lip, mainly from March to May and sparingly in fall.
      fruit: Four round specks within a long-haired cup.
      bark: Gray-brown and shredding on twisted old stems.
      twigs: Upright, four-angled and finely gray-haired.
      habitat: Back dunes, coastal scrub and dry sandy pinelands.
    similar:
      Ceratiola ericoides: Larger and dark green, with stiff, hairless needles and no showy flowers.
