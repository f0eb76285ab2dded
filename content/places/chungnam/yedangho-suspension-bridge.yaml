id: tour-2606199
region: chungnam
lat: 36.639523
lng: 126.802323
address: 충청남도 예산군 응봉면 예당관광로 161
importance: 2
category: nature
placeType: lake
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 예당호 출렁다리
    description: 바다처럼 넓은 이 호수는 예산과 당진의 논에 물을 대려고 만든 저수지로, 두 고장의 첫 글자를 따서 이름을 지었습니다. 물 위로 402미터를 이어지는 다리는 걸음을 옮길 때마다 가볍게 흔들립니다. 건너기 전에 물가에서 전체 모습을 보시기 바랍니다. 높이 64미터의 흰 주탑과 양쪽으로 펼친 케이블이 예산의 상징인 황새가 날개를 편 모습을 닮았습니다. 호수에는 낚시 좌대가 점점이 떠 있고, 분수가 가동되는 저녁에는 음악에 맞춰 물줄기가 솟습니다.
  en:
    name: Yedangho Suspension Bridge
    description: "This sea-like lake is a reservoir built to water the rice fields of Yesan and Dangjin, and its name joins their first syllables. The footbridge runs 402 metres over the water, swaying gently as you walk. Before crossing, view it from the shore: the white 64-metre tower and spreading cables resemble a stork, the emblem of Yesan, opening its wings. Anglers' huts float here and there on the lake, and on evenings when the fountain plays, its jets rise to music and coloured light."
  ja:
    name: 礼唐湖つり橋
    description: 海のように広いこの湖は、礼山と唐津の水田を潤すために造られた貯水池で、二つの地名の頭文字から名づけられました。水の上に402メートル続く橋は、歩くたびに軽く揺れます。渡る前に、岸から全体を眺めてみてください。高さ64メートルの白い主塔と左右に広がるケーブルが、礼山の象徴であるコウノトリが翼を広げた姿に見えます。湖には釣り小屋が点々と浮かび、噴水が動く夜には音楽と光に合わせて水が噴き上がります。
  zh-Hans:
    name: 礼唐湖吊桥
    description: 这片像海一样宽阔的湖，是为灌溉礼山和唐津的稻田而修的水库，名字取自两地的首字。吊桥在水面上延伸402米，每走一步都会轻轻摇晃。过桥之前，请先在岸边看看全貌，64米高的白色主塔和向两侧展开的钢索，宛如礼山的象征东方白鹳张开了翅膀。湖上散布着漂浮的钓鱼小屋，喷泉开放的夜晚，水柱会随着音乐和彩灯升起。
  es:
    name: Puente Colgante del Lago Yedangho
    description: 'Este lago, ancho como un mar, es un embalse construido para regar los arrozales de Yesan y Dangjin, y su nombre une las primeras sílabas de ambos. El puente avanza 402 metros sobre el agua y se mece a cada paso. Antes de cruzar, mírelo desde la orilla: la torre blanca de 64 metros y sus cables parecen una cigüeña, emblema de Yesan, que abre las alas. Aquí y allá flotan casetas de pescadores y, las noches en que funciona la fuente, sus chorros se elevan con música y luces.'
  pt:
    name: Ponte Pênsil do Lago Yedangho
    description: 'Este lago, largo como um mar, é uma represa feita para irrigar os arrozais de Yesan e Dangjin, e seu nome une as primeiras sílabas das duas. A ponte avança 402 metros sobre a água e balança de leve a cada passo. Antes de cruzar, observe-a da margem: a torre branca de 64 metros e os cabos lembram uma cegonha, símbolo de Yesan, abrindo as asas. Cabanas de pesca flutuam aqui e ali e, nas noites em que a fonte funciona, os jatos sobem com música e luzes.'
  vi:
    name: Cầu treo hồ Yedangho
    description: 'Mặt hồ rộng như biển này là hồ chứa tưới cho ruộng lúa Yesan và Dangjin, với tên ghép từ âm đầu của hai nơi. Cây cầu dài 402 mét trên mặt nước khẽ đung đưa theo từng bước chân. Trước khi qua, hãy ngắm cầu từ bờ: trụ tháp trắng cao 64 mét cùng dây cáp xòe hai bên giống con hạc trắng, biểu tượng của Yesan, đang dang cánh. Chòi câu nổi rải rác trên hồ, và vào những tối có nhạc nước, các cột nước vươn lên trong ánh đèn màu.'
  th:
    name: สะพานแขวนทะเลสาบเยดังโฮ
    description: ทะเลสาบกว้างราวทะเลนี้เป็นอ่างเก็บน้ำสำหรับนาข้าวของเยซานและทังจิน ชื่อจึงมาจากพยางค์แรกของสองเมือง สะพานทอดเหนือน้ำยาว 402 เมตรและไหวเบา ๆ ตามฝีเท้า ก่อนข้ามลองมองจากฝั่ง เสาสีขาวสูง 64 เมตรกับสายเคเบิลที่แผ่ออกดูเหมือนนกกระสา สัญลักษณ์ของเยซาน กำลังกางปีก ในทะเลสาบมีแพตกปลาลอยอยู่ประปราย และในค่ำคืนที่เปิดน้ำพุ สายน้ำจะพุ่งขึ้นตามเสียงเพลงและแสงสี
  id:
    name: Jembatan Gantung Danau Yedangho
    description: 'Danau seluas laut ini adalah waduk untuk mengairi sawah Yesan dan Dangjin, dan namanya menggabungkan suku kata pertama keduanya. Jembatannya membentang 402 meter di atas air dan berayun pelan setiap Anda melangkah. Sebelum menyeberang, lihatlah dari tepian: menara putih setinggi 64 meter dan kabelnya menyerupai bangau, lambang Yesan, yang membuka sayap. Pondok pancing terapung di sana-sini, dan pada malam pertunjukan, air mancur menyembur mengikuti musik dan cahaya.'
