id: tour-506516
region: daegu
lat: 35.868516
lng: 128.589908
address: 대구광역시 중구 달구벌대로415길 49
importance: 2
startDate: '2026-05-07'
endDate: '2026-05-10'
texts:
  ko:
    name: 대구약령시한방문화축제
    description: 대구 약전골목은 눈보다 코로 먼저 알아보게 됩니다. 17세기부터 전국의 약재가 모이던 이 시장은 축제 때마다 옛 장날의 활기를 되찾습니다. 말린 뿌리와 껍질이 쌓인 가게 사이에서 전통 의학을 체험으로 배울 수 있습니다. 쌉싸름한 한방차를 한 잔 마시고 이웃한 근대골목까지 둘러보시기 바랍니다.
  en:
    name: Daegu Yangnyeongsi Herbal Medicine Festival
    description: You smell Daegu's herb alley before you see it. Medicinal plants from across the country have been traded here since the seventeenth century, and the festival brings back the bustle of the old market days. Hands-on programs introduce traditional medicine among shops piled with dried roots and bark. Sip a bittersweet herbal tea, then explore the historic lanes next door.
  ja:
    name: 大邱薬令市韓方文化祭り
    description: 大邱の薬屋通りは、目より先に鼻でそれと分かります。17世紀から全国の薬材が集まったこの市場に、祭りの間は昔の市の日の活気が戻ります。干した根や樹皮を積んだ店の間で、伝統医学を体験しながら学べます。ほろ苦い韓方茶を一杯飲み、隣の近代路地も巡ってみてください。
  zh-Hans:
    name: 大邱药令市韩方文化节
    description: 还没看见大邱的药材街，就先闻到了它。这个市场自十七世纪起汇集全国药材，每逢节日便重现旧时赶集的热闹。在堆满干燥根茎和树皮的店铺之间，可以通过体验了解传统医学。喝一杯微苦的韩方茶，再去逛逛相邻的近代胡同。
  es:
    name: Festival de Medicina Herbal Yangnyeongsi de Daegu
    description: El callejón de las hierbas de Daegu se huele antes de verse. Aquí se venden plantas medicinales de todo el país desde el siglo diecisiete, y la fiesta recupera el bullicio de las viejas ferias. Los talleres presentan la medicina tradicional entre tiendas repletas de raíces y cortezas. Tome una infusión algo amarga y explore las calles históricas vecinas.
  pt:
    name: Festival de Ervas Medicinais Yangnyeongsi de Daegu
    description: O cheiro do beco das ervas de Daegu chega antes da vista. Plantas medicinais do país inteiro são vendidas aqui desde o século dezessete, e a festa traz de volta a agitação das antigas feiras. Oficinas apresentam a medicina tradicional entre lojas cheias de raízes e cascas secas. Tome um chá levemente amargo e explore as ruas históricas vizinhas.
  vi:
    name: Lễ hội y học cổ truyền Yangnyeongsi Daegu
    description: Chưa thấy phố thuốc Daegu, bạn đã ngửi ra nó. Dược liệu cả nước được mua bán ở đây từ thế kỷ 17, và lễ hội đưa không khí phiên chợ xưa trở lại. Các hoạt động trải nghiệm giới thiệu y học cổ truyền giữa những cửa hiệu chất đầy rễ và vỏ cây khô. Hãy nhấp chén trà thuốc đắng dịu rồi thăm các ngõ phố cổ kế bên.
  th:
    name: เทศกาลสมุนไพรยังนยองชีแห่งแทกู
    description: ตรอกสมุนไพรของแทกูส่งกลิ่นมาก่อนจะมองเห็น เครื่องยาจากทั่วประเทศซื้อขายกันที่นี่มาตั้งแต่คริสต์ศตวรรษที่ 17 และเทศกาลก็พาความคึกคักของตลาดเก่ากลับมา มีกิจกรรมแนะนำการแพทย์แผนโบราณท่ามกลางร้านที่กองรากไม้และเปลือกไม้แห้ง จิบชาสมุนไพรรสขมอมหวานแล้วไปเดินตรอกประวัติศาสตร์ข้างกันต่อได้
  id:
    name: Festival Obat Herbal Yangnyeongsi Daegu
    description: Lorong herbal Daegu tercium sebelum terlihat. Tanaman obat dari seluruh negeri diperdagangkan di sini sejak abad ketujuh belas, dan festival ini mengembalikan ramainya hari pasar tempo dulu. Lokakarya memperkenalkan pengobatan tradisional di antara toko yang penuh akar dan kulit kayu kering. Seruput teh herbal yang agak pahit, lalu jelajahi gang bersejarah di sebelahnya.
