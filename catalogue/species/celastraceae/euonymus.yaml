shared:
  leaf: {type: simple, arrangement: opposite, persistence: deciduous, margin: fine, tip: [taper, acute], base: wedge, veins: looping, color: green}
  fruit: {type: capsule, also: fleshy, posture: hanging, seed_color: red}
species:
  - id: 184
    latin: Euonymus americanus
    name: Strawberry bush
    other_names: [Hearts-a-bustin', Bursting-heart, American strawberry bush]
    synonyms: [Euonymus americana]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    caution:
      poison: The fruit, seeds and bark are poisonous, causing severe stomach upset.
    plant: {habit: shrub, form: open, height_ft: [2, 10], spread: 0.9, density: sparse}
    leaf: {length_in: [1.5, 3.5], outline: [lance, elliptic, ovate], ratio: 2.5, margin: [fine, scalloped], stalk: 0.03, underside: green, autumn: pink}
    flower: {color: [yellow-green, green, purple], type: open, size_in: 0.4, cluster: axil, petals: 5}
    fruit: {color: [red, pink], size_in: 0.7, parts: 5, seed_color: orange, details: [warty, stalked]}
    bark: {color: green, twig: green}
    account:
      look_for: Thin, four-sided green stems and warty crimson capsules that burst to dangle orange-red seeds.
      description: A sparse, leaning shrub that goes unnoticed until September. Deer seek it out so eagerly that in many woods it survives only as ankle-high sprouts, and tall fruiting plants are a sign of light browsing.
      size: Usually 2 to 6 ft tall, rarely 10 ft, rooting where the stems touch the ground.
      leaves: Opposite and almost stalkless, 1½ to 3½ in long, with fine, low teeth. They fade to translucent white or pink late in fall.
      flowers: Flat, five-petaled and under ½ in wide, pale green tinged with purple, lying on top of the leaves in May and June.
      fruit: A knobby capsule about ¾ in across that opens into three to five lobes.
      bark: Green for years, finally streaked with gray-brown at the base.
      twigs: Smooth, squarish and green all winter, branching at wide angles.
      habitat: Moist shady woods, ravines, stream banks and swamp hummocks.
    similar:
      Euonymus atropurpureus: Has larger, clearly stalked leaves and smooth, four-lobed capsules.
      Vaccinium elliottii: Also green-twigged, but its small leaves are alternate.
  - id: 185
    latin: Euonymus atropurpureus
    name: Eastern wahoo
    other_names: [Wahoo, Burningbush, Spindle tree]
    synonyms: [Euonymus atropurpurea]
    states: AL AR DC DE FL GA IA IL IN KS KY LA MD MI MN MO MS MT NC ND NE NJ NY OH OK PA SC SD TN TX VA WI WV
    frequency: occasional
    caution:
      poison: All parts, especially the bright seeds, are poisonous and can affect the heart.
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 25], spread: 0.8, stems: 3}
    leaf: {length_in: [2, 5.5], outline: [elliptic, ovate], ratio: 2.1, stalk: 0.15, underside: [hairy, pale], autumn: red}
    flower: {color: [wine, purple], type: open, size_in: 0.3, cluster: flat, petals: 4, count: 10, details: loose}
    fruit: {color: [pink, red, purple], size_in: 0.6, ratio: 0.7, parts: 4, count: 3, details: stalked}
    bark: {type: striped, color: gray, twig: green, relief: fine}
    account:
      look_for: Smooth, four-lobed pink capsules hanging on threadlike stalks and splitting over scarlet seeds.
      description: A tall shrub or slight tree that suckers into loose groups, most often in the Midwest. The invasive winged burning bush of gardens differs in its corky-winged twigs and small, nearly stalkless leaves. Deer browse the native heavily.
      size: Generally 6 to 15 ft tall, rarely 25 ft.
      leaves: Opposite, oval and finely toothed, 2 to 5½ in long, with a short down beneath. They turn pale red or yellowish.
      flowers: Dark maroon, four-petaled and ⅓ in wide, in forking sprays from late May to July.
      fruit: A little over ½ in across and deeply lobed, at its showiest after the leaves have fallen.
      bark: Thin and ashy gray, with faint reddish lengthwise streaks.
      twigs: Green or purplish, often marked with four pale lines.
      habitat: Floodplain woods, stream banks and thickets below limestone bluffs.
    similar:
      Euonymus americanus: A lower shrub with nearly stalkless leaves, greenish flowers and warty capsules.
      Viburnum lentago: Has gray-brown twigs with long, beaked buds, and blue-black berries.
  - id: 186
    latin: Euonymus occidentalis
    name: Western burning bush
    other_names: [Western wahoo]
    states: CA OR WA
    frequency: scarce
    caution:
      poison: The fruit and foliage are poisonous.
    plant: {habit: [shrub, tree], form: open, height_ft: [6, 20], spread: 0.9, density: sparse}
    leaf: {length_in: [1.25, 6], outline: [ovate, elliptic, obovate], ratio: 2, stalk: 0.12, color: light, underside: green, autumn: yellow}
    flower: {color: [wine, purple, brown, pink], type: open, size_in: 0.45, cluster: axil, petals: 5, posture: hanging}
    fruit: {color: [pink, red, green, white], size_in: 0.5, ratio: 0.75, parts: 3, details: stalked}
    bark: {type: smooth, color: light-gray, twig: green}
    account:
      look_for: Small, flat, speckled maroon flowers dangling on threads beneath thin, paired leaves in deep shade.
      description: A straggling shrub that is seldom plentiful anywhere, usually met as a few plants beside a creek under redwoods or firs. Despite the name, its fall foliage is mostly a quiet yellow.
      size: From 6 to 20 ft tall, with weak, wide-reaching branches.
      leaves: Opposite, hairless and 1¼ to 6 in long, with very fine teeth and usually a drawn-out tip.
      flowers: Nearly ½ in wide, with five round, brownish purple or pinkish petals edged in a paler shade, from April to June.
      fruit: A smooth, three-lobed, whitish to pink or red capsule about ½ in across, opening in fall on red-coated seeds.
      bark: Thin, smooth and pale gray.
      twigs: Slim, greenish and somewhat angled.
      habitat: Shaded stream banks and damp ravines near the coast and in the mountains.
    similar:
      Lonicera involucrata: Leaves are untoothed, and twin black berries sit in red bracts.
      Cornus sericea: Has red stems and smooth-edged leaves with curving veins.
