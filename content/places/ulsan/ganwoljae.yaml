id: tour-2723688
region: ulsan
lat: 35.548202
lng: 129.045356
address: 울산광역시 울주군 상북면 간월산길 614
importance: 3
category: nature
placeType: mountain
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 간월재
    description: 울산 서쪽에 모인 해발 1,000미터 안팎의 산들을 영남알프스라고 부릅니다. 간월재는 그 가운데 신불산과 간월산 사이, 약 900미터 높이에 말안장처럼 놓인 고개입니다. 예전에는 산골 사람과 장꾼이 짐을 지고 넘던 길이었습니다. 나무가 드문 비탈은 여름에는 초록 풀밭이었다가 가을이면 은빛 억새로 뒤덮입니다. 산행이 익숙하지 않다면 배내골 쪽 사슴농장에서 시작하는 약 6킬로미터의 완만한 임도를 택하십시오. 돌탑이 선 고갯마루는 바람이 세니 겉옷이 필요합니다.
  en:
    name: Ganwoljae Pass
    description: The cluster of thousand-metre peaks west of Ulsan is known as the Yeongnam Alps, and Ganwoljae is the saddle between two of them, Sinbulsan and Ganwolsan. Villagers and pedlars once carried their loads over this pass, some nine hundred metres up. Its nearly treeless slopes are green in summer and turn silver with plumed grass in autumn. If you are new to hiking, take the gentle forest road of about six kilometres known as the Deer Farm route. Bring a jacket, because the wind is strong at the cairn.
  ja:
    name: 肝月峠
    description: 蔚山の西に集まる標高1000メートル級の山々を、嶺南アルプスと呼びます。肝月峠はそのうち神仏山と肝月山の間、標高約900メートルにある鞍部です。かつては村人や行商人が荷を背負って越えました。木の少ない斜面は、夏は緑の草原、秋には一面銀色のススキ原になります。山歩きに慣れていない方は、鹿牧場コースと呼ばれる約6キロの緩やかな林道をお選びください。石積みの塔が立つ峠は風が強いので、上着をお忘れなく。
  zh-Hans:
    name: 肝月岭
    description: 蔚山西面聚集着一群海拔千米上下的山峰，人称“岭南阿尔卑斯”，肝月岭就是其中神佛山与肝月山之间的鞍部，海拔约九百米。过去，山民和货郎背着行囊从这里翻山。山坡上树木稀少，夏天是碧绿的草原，秋天则铺满银色的芒草。不常登山的人可以选择鹿场路线，那是一条约六公里的平缓林道。立着石堆塔的垭口风很大，记得带件外套。
  es:
    name: Paso de Ganwoljae
    description: 'Al grupo de cumbres de unos mil metros al oeste de Ulsan se le llama Alpes de Yeongnam, y Ganwoljae es el collado entre dos de ellas, Sinbulsan y Ganwolsan. Aldeanos y buhoneros cruzaban cargados este paso, a unos novecientos metros. Sus laderas, casi sin árboles, son verdes en verano y en otoño se platean de hierbas con penacho. Si camina poco por el monte, tome la suave pista de unos seis kilómetros llamada ruta de la Granja de Ciervos. Lleve chaqueta: junto al hito de piedras sopla fuerte el viento.'
  pt:
    name: Passo de Ganwoljae
    description: O grupo de picos de cerca de mil metros a oeste de Ulsan é chamado de Alpes de Yeongnam, e Ganwoljae é a sela entre dois deles, Sinbulsan e Ganwolsan. Aldeões e mascates cruzavam carregados esta passagem, a uns novecentos metros. As encostas, quase sem árvores, são verdes no verão e ficam prateadas de capim no outono. Se você tem pouca prática, pegue a estrada florestal suave de cerca de seis quilômetros, a rota da Fazenda de Cervos. Leve um casaco, pois venta forte junto à torre de pedras.
  vi:
    name: Đèo Ganwoljae
    description: Cụm núi cao khoảng nghìn mét ở phía tây Ulsan được gọi là dãy Alps Yeongnam, và Ganwoljae là yên ngựa giữa hai ngọn Sinbulsan và Ganwolsan. Xưa kia dân làng và người bán rong gùi hàng qua con đèo cao chừng chín trăm mét này. Sườn núi ít cây, xanh mướt vào mùa hè và bạc trắng cỏ lau vào mùa thu. Nếu chưa quen leo núi, hãy chọn tuyến Trại Hươu, đường rừng thoai thoải dài khoảng sáu cây số. Nhớ mang áo khoác vì quanh tháp đá trên đèo gió rất mạnh.
  th:
    name: ช่องเขาคันวอลแจ
    description: กลุ่มยอดเขาสูงราวพันเมตรทางตะวันตกของอุลซานได้ชื่อว่ายองนัมแอลป์ คันวอลแจคือช่องเขารูปอานม้าระหว่างเขาชินบุลซานกับคันวอลซาน สูงประมาณเก้าร้อยเมตร ในอดีตชาวบ้านและพ่อค้าเร่แบกของข้ามทางนี้ ลาดเขาที่แทบไร้ต้นไม้เขียวขจีในฤดูร้อน และเป็นสีเงินด้วยดอกหญ้าในฤดูใบไม้ร่วง มือใหม่ควรใช้เส้นทางฟาร์มกวาง ถนนป่าลาดน้อยยาวราวหกกิโลเมตร อย่าลืมเสื้อคลุม เพราะบริเวณกองหินบนช่องเขามีลมแรง
  id:
    name: Celah Ganwoljae
    description: Gugusan puncak setinggi sekitar seribu meter di barat Ulsan dijuluki Alpen Yeongnam, dan Ganwoljae adalah pelana di antara dua puncaknya, Sinbulsan dan Ganwolsan. Dahulu penduduk dan pedagang keliling memikul barang melewati celah setinggi kira-kira sembilan ratus meter ini. Lerengnya yang nyaris tak berpohon hijau pada musim panas dan keperakan oleh ilalang pada musim gugur. Pendaki pemula sebaiknya memilih rute Peternakan Rusa, jalan hutan landai sekitar enam kilometer. Bawalah jaket karena angin di dekat tugu batu sangat kencang.
