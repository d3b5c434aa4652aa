shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, veins: looping, color: dark, underside: green, details: glossy}
  flower: {color: white, type: urn, size_in: 0.27, cluster: raceme, petals: 5, posture: hanging}
  fruit: {type: capsule, color: brown, size_in: 0.2, ratio: 0.7, cluster: raceme, parts: 5}
species:
  - id: 296
    latin: Leucothoe axillaris
    name: Coastal doghobble
    other_names: [Coast leucothoe]
    states: AL FL GA LA MS NC SC VA
    frequency: occasional
    caution:
      poison: The leaves and nectar can cause severe poisoning if swallowed.
    plant: {habit: shrub, form: arching, height_ft: [2, 6.5], spread: 1.5}
    leaf: {length_in: [2, 5], outline: [elliptic, oblong, lance], ratio: 2.5, margin: [fine, entire], tip: [acute, taper], base: wedge, stalk: 0.08}
    bark: {color: brown, twig: green}
    fruit: {posture: hanging}
    account:
      look_for: Low, arching stems with two rows of leathery, short-pointed leaves and stubby white flower clusters at their bases.
      description: The lowland counterpart of mountain doghobble makes loose evergreen patches on shaded swamp floors. New growth comes out bronze, and foliage exposed to winter sun takes on a purple tone.
      size: Usually 2 to 4 ft tall and wider than high, at times a little over 6 ft.
      leaves: Alternate, glossy and 2 to 5 in long, narrowing abruptly at the tip. Small teeth are scattered mainly along the outer half and may be almost absent.
      flowers: Narrow white urns ¼ in long, packed in clusters 1 to 2 in long from March to May.
      fruit: A squat, five-lobed brown capsule less than ¼ in wide, opening in fall.
      bark: Thin and brown on the seldom-branched older canes.
      twigs: Green, slightly zigzag and minutely downy at first.
      habitat: Blackwater floodplains, seepage swamps and wet hammocks of the Coastal Plain.
    similar:
      Leucothoe fontanesiana: Leaves taper to a long point and are toothed throughout, with longer flower clusters.
      Lyonia lucida: Toothless leaves have a vein along the rim, and the twigs are sharply angled.
  - id: 297
    latin: Leucothoe fontanesiana
    name: Mountain doghobble
    other_names: [Highland doghobble, Drooping leucothoe]
    synonyms: [Leucothoe editorum, Leucothoe walteri]
    states: AL GA NC SC TN VA
    frequency: common
    caution:
      poison: The foliage is highly toxic to people and animals if swallowed.
    plant: {habit: shrub, form: arching, height_ft: [3, 7], spread: 1.7, density: dense}
    leaf: {length_in: [2.5, 6], outline: [lance, ovate], ratio: 3.3, margin: [fine, toothed], tip: taper, base: round, stalk: 0.12}
    fruit: {posture: hanging}
    bark: {color: gray-brown, twig: red}
    account:
      look_for: Tangles of long, arching stems with shiny, long-pointed evergreen leaves, overhanging a mountain stream.
      description: Hunters named it for thickets that a bear could crash through but that snared the hounds behind. It lines creeks throughout the Smokies and the southern Blue Ridge, usually beneath rosebay rhododendron and hemlock.
      size: Generally 3 to 6 ft tall, sometimes 7 ft, with sprawling canes.
      leaves: Alternate in two flat rows, lance-shaped and 2½ to 6 in long, edged all along with fine, bristly teeth. They turn wine-colored in winter sun.
      flowers: Heavy-scented, waxy white urns ¼ in long, drooping under the stems in clusters 2 to 4 in long in April and May.
      fruit: Flattened capsules under ¼ in wide, hanging in brown strings into the next year.
      bark: Gray-brown and nearly smooth at the base of the clump.
      twigs: Red or green and hairless, with spikes of reddish flower buds all winter.
      habitat: Cool, damp, acid ravines and stream banks, up to about 5,000 ft.
    similar:
      Leucothoe axillaris: A Coastal Plain shrub with short-pointed, sparsely toothed leaves.
      Pieris floribunda: Stiffly upright, with smaller leaves and erect flower clusters at the twig tips.
