shared:
  leaf: {type: simple, arrangement: alternate, margin: entire}
  fruit: {type: berry}
species:
  - id: 243
    latin: Diospyros texana
    name: Texas persimmon
    other_names: [Mexican persimmon, Black persimmon, Chapote]
    states: TX
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [8, 35], spread: 0.85, stems: 3, details: crooked}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.75, 2], outline: [obovate, oblong], ratio: 1.9, tip: [round, notched], base: wedge, veins: faint, stalk: 0.04, color: dark, underside: hairy, details: rolled}
    flower: {color: [white, cream], type: urn, size_in: 0.35, cluster: axil, petals: 5, posture: hanging}
    fruit: {color: [black, green], size_in: 0.85, details: calyx}
    bark: {type: mottled, color: light-gray, inner: white, twig: gray}
    account:
      look_for: Smooth, sinewy, pale gray trunks that peel in thin sheets, with small blunt leaves and round black fruit.
      description: An intricately branched, thornless little tree of the Hill Country and the South Texas brush. It drops its leaves in winter in the north of its range and keeps them near the Rio Grande. The heartwood is black, like that of its relative ebony.
      size: Mostly 8 to 15 ft tall, reaching 35 ft on deep, moist soil.
      leaves: Alternate, leathery and almost stalkless, ¾ to 2 in long, rounded or notched at the tip. The edges curl under and the lower side is finely fuzzy.
      flowers: Creamy, sweet-scented urns about ⅓ in long with 5 curled lobes, in March and April.
      fruit: Up to 1 in wide, seated on a star of sepals, turning from green to black in late summer. The pulp leaves a dark stain.
      bark: Flakes away to reveal patches of white, gray and pinkish tan.
      twigs: Stiff and gray, velvety while young.
      habitat: Rocky limestone hills, canyons, open woodland and brushy pasture.
    similar:
      Sideroxylon lanuginosum: Has thorn-tipped twigs, milky sap and dark, furrowed bark.
      Condalia hookeri: Twigs end in spines, and the hairless leaves are bright lime green.
  - id: 244
    latin: Diospyros virginiana
    name: American persimmon
    other_names: [Common persimmon, Persimmon, Eastern persimmon, Possumwood]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MD MO MS NC NE NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [20, 70], spread: 0.55, details: crooked}
    leaf: {persistence: deciduous, length_in: [2.5, 6], outline: [ovate, elliptic, oblong], ratio: 2, tip: [taper, acute], base: round, veins: looping, stalk: 0.16, color: dark, underside: [pale, green, hairy], autumn: yellow, details: glossy}
    flower: {color: [cream, yellow, white, yellow-green], type: urn, size_in: 0.55, cluster: axil, petals: 4}
    fruit: {color: [orange, purple, yellow, green], size_in: 1.2, ratio: 0.95, details: [calyx, bloom]}
    bark: {type: blocky, color: dark-gray, inner: red-brown, twig: gray-brown, relief: coarse}
    account:
      look_for: Nearly black bark cut into thick square blocks, and plum-sized orange fruit that clings after the leaves fall.
      description: A slender tree with crooked, often drooping branches. In old fields it sprouts from the roots to form groves, each usually all male or all female. Opossums, raccoons, foxes and deer gather under it in fall. Its very hard wood once made golf club heads and weaving shuttles.
      size: Usually 20 to 50 ft tall, reaching 70 ft in river bottoms, with a trunk 1 to 2 ft thick.
      leaves: Alternate, oval, pointed and untoothed, 2½ to 6 in long, shiny dark green above and paler below. By late summer they are commonly flecked with black, and they turn yellow or reddish purple.
      flowers: Waxy, creamy or greenish yellow urns about ½ in long with 4 curled-back lobes, in May and June. Female flowers are single; the smaller males come in twos and threes.
      fruit: Round, ¾ to 2 in wide, ripening through yellow to orange with a purplish bloom, capped by four woody sepals and holding several flat seeds.
      bark: Dark gray and deeply checkered like alligator hide, with rusty color in the cracks of younger trunks.
      twigs: Gray-brown and slightly zigzag, with blackish, two-scaled buds and no true end bud.
      habitat: Fencerows, roadsides, dry open woods and floodplains.
    similar:
      Nyssa sylvatica: Leaves are often widest above the middle, the fruit is small and blue, and each leaf scar has three dots instead of one.
      Oxydendrum arboreum: Leaves are finely toothed, and sprays of dry capsules hang at the branch tips.
