shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: [entire, fine], veins: looping}
  flower: {color: [white, pink], type: urn, size_in: 0.28, cluster: panicle, petals: 5}
  fruit: {type: berry, color: [red, orange], cluster: panicle, details: warty}
species:
  - id: 256
    latin: Arbutus arizonica
    name: Arizona madrone
    other_names: [Arizona madroño]
    states: AZ NM
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [15, 50], spread: 0.85, details: crooked}
    leaf: {length_in: [1.5, 3.5], outline: [lance, elliptic], ratio: 3.3, tip: acute, base: wedge, stalk: 0.28, color: light, underside: [green, pale], details: [glossy, red-stalk]}
    fruit: {color: [orange, red], size_in: 0.35}
    bark: {type: blocky, color: light-gray, inner: red-brown, twig: red, relief: fine}
    account:
      look_for: A pale, checkered trunk that gives way to smooth red branches, with narrow, shiny evergreen leaves.
      description: A Mexican tree that crosses the border only in the sky island ranges of southeastern Arizona and neighboring New Mexico. Its stout, twisting limbs make a compact crown, brighter green than the oaks around it.
      size: Usually 15 to 35 ft tall, up to 50 ft in sheltered canyons.
      leaves: Alternate, stiff and lance-shaped, 1½ to 3½ in long, on slim, often reddish stalks. Most are smooth-edged, though those on sprouts can be toothed.
      flowers: White or faintly pink urns about ¼ in long, in loose end clusters from April into summer.
      fruit: A pebbly orange-red berry about ⅓ in wide, taken by birds in fall.
      bark: Ashy gray and broken into small squares on the trunk, peeling only on the younger limbs.
      twigs: Red and finely downy at first, soon shedding a papery skin.
      habitat: Canyon bottoms and slopes in oak and pine-oak woodland, from about 4,000 to 8,000 ft.
    similar:
      Arctostaphylos pungens: A shrub that is smooth and red right to the ground, with leaves about 1 in long.
      Quercus hypoleucoides: Narrow leaves are white-woolly beneath, and it bears acorns.
  - id: 257
    latin: Arbutus menziesii
    name: Pacific madrone
    other_names: [Madrone, Madrona, Madroño, Arbutus]
    states: CA OR WA
    frequency: common
    plant: {habit: tree, form: irregular, height_ft: [20, 100], spread: 0.75, details: crooked}
    leaf: {length_in: [2.5, 6], outline: [elliptic, oblong, ovate], ratio: 1.8, tip: [round, acute], base: round, stalk: 0.22, color: dark, underside: pale, details: glossy}
    flower: {posture: erect}
    fruit: {size_in: 0.45}
    bark: {type: peeling, color: cinnamon, inner: green, twig: green, details: curls}
    account:
      look_for: Sleek orange-red limbs that peel in papery curls, beneath large, glossy evergreen leaves.
      description: The most striking hardwood of the Pacific slope leans and twists toward the light, often far out over a bluff or road. It sheds both bark and old leaves in midsummer, leaving a crackling litter underfoot. After fire or cutting it sprouts from a burl, so many trees have several trunks.
      size: Usually 20 to 70 ft tall, reaching 100 ft in forest, with a trunk 1 to 4 ft thick.
      leaves: Alternate, thick and oval, 2½ to 6 in long, dark green above and whitish below. The edges are smooth on mature trees and finely toothed on seedlings and sprouts.
      flowers: Honey-scented white urns about ¼ in long, in branching clusters up to 6 in tall from March to May.
      fruit: A rough-skinned, orange to red berry nearly ½ in wide, ripening in fall and drawing robins and band-tailed pigeons.
      bark: Thin and cool to the touch, pale green where newly exposed and aging to terra-cotta. Old trunks keep dark, flaky scales at the base.
      twigs: Stout and hairless, light green before they redden.
      habitat: Dry ridges, coastal bluffs and mixed woods with Douglas-fir, tanoak and oaks, mostly below 5,000 ft.
    similar:
      Arctostaphylos manzanita: A large shrub with darker mahogany bark, leaves under 2 in long and smooth fruit.
      Rhododendron macrophyllum: Has gray-brown bark, big pink flowers and woody capsules.
      Heteromeles arbutifolia: Leaves are always sharply toothed, and the bark is gray.
  - id: 258
    latin: Arbutus xalapensis
    name: Texas madrone
    other_names: [Lady's leg, Texas madroño]
    synonyms: [Arbutus texana]
    states: NM TX
    frequency: scarce
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 40], spread: 1, stems: 3, details: crooked}
    leaf: {length_in: [1.5, 4], outline: [elliptic, ovate, oblong], ratio: 2, tip: [acute, round], base: round, stalk: 0.3, color: dark, underside: [green, hairy, pale], details: red-stalk}
    fruit: {size_in: 0.33}
    bark: {type: peeling, color: orange, inner: white, twig: red, details: curls}
    account:
      look_for: Satin-smooth trunks in shades of cream, apricot and red, with dark leathery leaves, on a rocky Texas hillside.
      description: A crooked, often many-trunked evergreen of the Edwards Plateau and the mountains west of the Pecos. Deer and goats browse the seedlings, so young trees survive mainly in the shelter of junipers.
      size: Generally 12 to 30 ft tall and as broad, rarely 40 ft.
      leaves: Alternate, oval and 1½ to 4 in long, rounded at the base and smooth-edged or lightly toothed. The paler underside may be downy.
      flowers: Little white or pink-tinged lanterns ¼ in long, in woolly-stalked clusters from February to April.
      fruit: Bright red, granular and about ⅓ in across, coloring in late fall.
      bark: Splits and curls off each year, uncovering a whitish layer that slowly deepens in color.
      twigs: Red and fuzzy in their first season, with leaves grouped near the ends.
      habitat: Limestone hills and wooded mountain canyons with oak, juniper and pinyon, up to about 7,500 ft.
    similar:
      Diospyros texana: Peeling bark is gray and white with no red, and the small leaves are nearly stalkless.
