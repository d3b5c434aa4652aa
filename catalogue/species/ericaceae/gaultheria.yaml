shared:
  leaf: {type: simple, persistence: evergreen, veins: looping, color: dark, underside: green}
  flower: {color: [white, pink], type: urn, petals: 5, posture: hanging}
species:
  - id: 283
    latin: Gaultheria procumbens
    name: Wintergreen
    other_names: [Eastern teaberry, Checkerberry, American wintergreen]
    states: AL CT DC DE GA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.2, 0.7], spread: 3, density: sparse}
    leaf: {arrangement: [alternate, whorled], length_in: [0.75, 2], outline: [elliptic, obovate, round], ratio: 1.7, margin: [fine, entire, scalloped], tip: [round, acute], base: wedge, stalk: 0.1, underside: [green, pale], scent: strong, details: [glossy, clustered]}
    flower: {size_in: 0.33, cluster: axil, count: 2}
    fruit: {type: berry, color: red, size_in: 0.35, cluster: axil, count: 2, posture: hanging}
    bark: {color: brown, twig: red}
    account:
      look_for: A few shiny, wintergreen-scented leaves atop a finger-high stem, with red berries hanging beneath.
      description: What look like scattered seedlings on the forest floor are the upright tips of one woody stem that creeps just under the litter. Colonies persist in deep shade but flower and fruit best along trails and in openings.
      size: About 2 to 8 in tall, spreading indefinitely.
      leaves: Alternate but bunched at the top of the shoot, oval to nearly round, stiff and ¾ to 2 in long, with a few low, bristle-tipped teeth and a much paler underside. Cold and sun turn them burgundy.
      flowers: Waxy white barrels ⅓ in long, nodding singly under the leaves from June to September.
      fruit: Scarlet, berrylike and about ⅓ in wide, with a five-pointed pucker at the end. It stays through winter unless grouse or chipmunks find it.
      bark: Light brown and very thin on the buried runners.
      twigs: Unbranched and reddish, bare below the leaf cluster.
      habitat: Acid, sandy or rocky woods of oak and pine, and hummocks in bogs.
    similar:
      Arctostaphylos uva-ursi: Smaller, scentless, toothless leaves line long trailing stems.
      Epigaea repens: Dull, hairy leaves have heart-shaped bases and no scent.
  - id: 284
    latin: Gaultheria shallon
    name: Salal
    states: CA OR WA
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1.5, 16], spread: 1.6, density: dense}
    leaf: {arrangement: alternate, length_in: [2, 4], outline: [ovate, elliptic], ratio: 1.5, margin: fine, tip: [acute, taper], base: round, stalk: 0.05, details: glossy}
    flower: {size_in: 0.38, cluster: raceme, count: 9}
    fruit: {type: berry, color: [purple, black, blue], size_in: 0.38, cluster: raceme, count: 7, stalk_color: red, details: hairy}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Broad, tough, finely toothed evergreen leaves on zigzag reddish stems, with one-sided rows of sticky bells.
      description: The dominant undergrowth of much Northwest coastal forest. It stays knee high in dry Douglas-fir woods, but near the ocean builds walls of foliage through which trails must be tunneled. Florists use the long-lasting branches as greenery.
      size: Usually 1½ to 5 ft tall, reaching 10 ft or rarely 16 ft in the fog belt.
      leaves: Alternate, egg-shaped and 2 to 4 in long, shiny and plainly veined, with a short stalk and an abrupt point.
      flowers: White or pink urns about ⅜ in long, covered in gummy hairs, 5 to 15 along a red stalk from May to July.
      fruit: Purple-black, hairy and roughly ⅜ in wide, formed from swollen sepals that leave a star-shaped crease at the tip.
      bark: Reddish to grayish brown, shredding on thick old stems.
      twigs: Bristly when young, changing direction at every leaf.
      habitat: Conifer forests, sea bluffs and bog edges from the coast to the western Cascades.
    similar:
      Vaccinium ovatum: Leaves are under 2 in long, and the berries are smooth.
      Berberis nervosa: Each leaf is divided into many spiny leaflets.
