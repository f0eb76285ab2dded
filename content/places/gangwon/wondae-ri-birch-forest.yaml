id: tour-1818945
region: gangwon
lat: 38.00921
lng: 128.194282
address: 강원특별자치도 인제군 인제읍 자작나무숲길 760
importance: 3
category: nature
placeType: forest
isTop100: true
texts:
  ko:
    name: 원대리 자작나무 숲
    description: 북쪽 나라의 원시림처럼 보이지만 사람이 심은 숲입니다. 1974년부터 1995년까지 이 산에 자작나무 69만 그루를 심었습니다. 입구에서 임도를 한 시간쯤 오르면 어느 순간 사방이 흰 줄기로 바뀝니다. 자작나무라는 이름은 기름기 많은 껍질이 탈 때 나는 소리에서 왔다고 합니다. 줄기의 검은 눈 모양 무늬는 나무가 자라며 아래 가지를 떨군 자리입니다. 껍질은 눈으로만 보시고, 겨울에는 아이젠을 챙기시기 바랍니다. 산불 위험이 큰 시기에는 입산이 통제됩니다.
  en:
    name: Wondae-ri Birch Forest
    description: "It looks like a northern wilderness, but this forest was planted by hand: 690,000 birches between 1974 and 1995. After about an hour's climb on a forestry road, you are suddenly surrounded by white trunks. The tree's Korean name, jajak, is said to imitate the crackle of its oily bark in a fire. The dark marks like eyes show where lower branches dropped away. Please leave the bark untouched, bring shoe spikes in winter, and check for closures during the wildfire season."
  ja:
    name: 院垈里シラカバの森
    description: 北国の原生林のように見えますが、人の手で植えた森です。1974年から1995年にかけて、69万本のシラカバが植えられました。入口から林道を一時間ほど上ると、ふいにあたりが白い幹に変わります。韓国語の名前チャジャクは、油分の多い樹皮が燃える音に由来するといいます。幹の黒い目のような模様は、下の枝が落ちた跡です。樹皮ははがさず、冬はアイゼンをご用意ください。山火事の危険が高い時期は入山が規制されます。
  zh-Hans:
    name: 院垈里白桦林
    description: 这里看似北国的原始森林，其实是人工种出来的。1974年至1995年间，山上共栽下六十九万棵白桦。从入口沿林道上行约一小时，四周会忽然变成一片洁白的树干。据说白桦的韩语名字，模仿的是它富含油脂的树皮燃烧时的噼啪声。树干上像眼睛一样的黑斑，是低处枝条脱落留下的痕迹。请不要剥树皮，冬天要带上冰爪，森林防火期则可能封山。
  es:
    name: Bosque de Abedules de Wondae-ri
    description: 'Parece un bosque virgen del norte, pero se plantó a mano: 690 000 abedules entre 1974 y 1995. Tras cerca de una hora de subida por una pista forestal, de pronto solo hay troncos blancos alrededor. Dicen que el nombre coreano del árbol, jajak, imita el crepitar de su corteza aceitosa en el fuego. Las marcas oscuras, parecidas a ojos, señalan dónde cayeron las ramas bajas. No arranque la corteza, lleve crampones en invierno y compruebe si hay cierres en temporada de incendios.'
  pt:
    name: Floresta de Bétulas de Wondae-ri
    description: 'Parece uma mata virgem do norte, mas foi plantada à mão: 690 mil bétulas entre 1974 e 1995. Depois de cerca de uma hora de subida por uma estrada florestal, de repente só há troncos brancos ao redor. Dizem que o nome coreano da árvore, jajak, imita o estalo da casca oleosa no fogo. As marcas escuras, parecidas com olhos, mostram de onde caíram os galhos baixos. Não arranque a casca, leve grampos para os calçados no inverno e verifique se há interdição na época de incêndios.'
  vi:
    name: Rừng bạch dương Wondae-ri
    description: Trông như rừng hoang phương bắc, nhưng nơi này do con người trồng nên, với 690.000 cây bạch dương từ năm 1974 đến 1995. Sau khoảng một giờ leo đường lâm nghiệp, bốn bề bỗng toàn thân cây trắng. Tên tiếng Hàn của cây, jajak, được cho là mô phỏng tiếng lách tách khi lớp vỏ nhiều dầu bén lửa. Những vết đen hình con mắt là nơi cành thấp đã rụng. Xin đừng bóc vỏ cây, hãy mang đế đinh vào mùa đông và kiểm tra lịch đóng cửa trong mùa cháy rừng.
  th:
    name: ป่าเบิร์ชวอนแดรี
    description: แม้ดูเหมือนป่าดึกดำบรรพ์แดนเหนือ แต่ป่านี้ปลูกด้วยมือคน รวมต้นเบิร์ช 690,000 ต้นระหว่าง ค.ศ. 1974 ถึง 1995 เดินขึ้นถนนป่าไม้ราวหนึ่งชั่วโมง รอบตัวก็จะกลายเป็นลำต้นสีขาว ว่ากันว่าชื่อเกาหลีของมันคือชาจัก เลียนเสียงเปลือกชุ่มน้ำมันยามติดไฟ รอยดำคล้ายดวงตาคือจุดที่กิ่งล่างหลุดร่วงไป โปรดอย่าลอกเปลือกไม้ เตรียมที่รัดรองเท้ากันลื่นในฤดูหนาว และตรวจสอบช่วงปิดป่าในฤดูไฟป่า
  id:
    name: Hutan Betula Wondae-ri
    description: 'Rupanya seperti rimba negeri utara, tetapi hutan ini ditanam manusia: 690.000 pohon betula antara 1974 dan 1995. Setelah mendaki jalan hutan sekitar satu jam, Anda tiba-tiba dikelilingi batang putih. Nama Korea pohon ini, jajak, konon menirukan gemeretak kulitnya yang berminyak saat terbakar. Bercak gelap mirip mata menandai bekas dahan bawah yang gugur. Jangan mengelupas kulitnya, bawalah paku sepatu pada musim dingin, dan periksa jadwal penutupan selama musim rawan kebakaran.'
