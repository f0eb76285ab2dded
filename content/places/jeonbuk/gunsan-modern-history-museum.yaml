id: tour-1684836
region: jeonbuk
lat: 35.99082
lng: 126.712123
address: 전북특별자치도 군산시 해망로 240
importance: 3
category: history
placeType: museum
era: colonial-period
closedWeekdays: [monday]
texts:
  ko:
    name: 군산근대역사박물관
    description: '1899년 개항한 군산은 호남평야의 쌀이 일본으로 실려 나가던 관문이었습니다. 옛 부두 곁의 이 박물관은 그 번영의 값을 누가 치렀는지 보여 줍니다. 1층에서 천 년에 걸친 서해 뱃길의 역사를 살핀 뒤 3층으로 올라가 보시기 바랍니다. 고무신 가게와 학교, 쌀 거래소가 늘어선 1930년대 거리가 재현되어 있고, 그 곁에 가난한 노동자의 토막집이 놓여 있습니다. 밖으로 나오면 옛 세관과 은행, 물때에 따라 오르내리는 뜬다리가 걸어갈 거리에 있습니다.'
  en:
    name: Gunsan Modern History Museum
    description: Opened to foreign trade in 1899, Gunsan became the gateway through which rice from the Honam Plain left for Japan. This museum by the old docks shows who paid for the boom. The ground floor covers a thousand years of Yellow Sea shipping. Upstairs is a recreated 1930s street, where a rubber shoe shop, school and rice exchange stand near a labourer's hut. Outside, the former customs house, banks and floating piers that rise with the tide are all within walking distance.
  ja:
    name: 群山近代歴史博物館
    description: '1899年に開港した群山は、湖南平野の米が日本へ運び出される玄関口でした。旧埠頭のそばのこの博物館は、その繁栄の代償を誰が払ったのかを伝えています。1階で千年にわたる黄海の海運の歴史を見たら、上の階へどうぞ。ゴム靴店や学校、米の取引所が並ぶ1930年代の通りが再現され、そばには貧しい労働者の小屋があります。外に出れば、旧税関や銀行、潮の満ち引きで上下する浮き桟橋も歩いて回れます。'
  zh-Hans:
    name: 群山近代历史博物馆
    description: 群山于1899年开埠，随后成为湖南平原的大米运往日本的门户。这座紧邻老码头的博物馆，讲述是谁为当年的繁荣付出了代价。先在一楼了解黄海航运的千年历史，再上楼走进复原的20世纪30年代街道，胶鞋店、学校和大米交易所旁边，就是贫苦劳工栖身的窝棚。走出馆外，旧海关、旧银行和随潮水升降的浮动栈桥都在步行范围之内。
  es:
    name: Museo de Historia Moderna de Gunsan
    description: Abierta al comercio exterior en 1899, Gunsan fue la puerta por la que el arroz de la llanura de Honam salía hacia Japón. Este museo junto a los viejos muelles muestra quién pagó aquella bonanza. Tras mil años de navegación por el mar Amarillo en la planta baja, suba a una calle recreada de los años treinta, con zapatería de caucho, escuela y lonja de arroz junto a la choza de un jornalero. Fuera, la antigua aduana, los bancos y los embarcaderos flotantes que suben con la marea quedan a un paseo.
  pt:
    name: Museu de História Moderna de Gunsan
    description: Aberta ao comércio exterior em 1899, Gunsan virou a porta por onde o arroz da planície de Honam seguia para o Japão. Este museu junto às velhas docas mostra quem pagou por essa prosperidade. Depois de mil anos de navegação no mar Amarelo, no térreo, suba a uma rua recriada dos anos 1930, com loja de sapatos de borracha, escola e bolsa de arroz perto do casebre de um operário. Lá fora, a antiga alfândega, os bancos e os píeres flutuantes que sobem com a maré ficam a poucos passos.
  vi:
    name: Bảo tàng Lịch sử Cận đại Gunsan
    description: Mở cửa thông thương năm 1899, Gunsan trở thành cửa ngõ đưa gạo của đồng bằng Honam sang Nhật Bản. Bảo tàng bên bến cũ này cho thấy ai đã trả giá cho sự phồn thịnh ấy. Sau phần nghìn năm vận tải Hoàng Hải ở tầng trệt, hãy lên khu phố thập niên 1930 được tái hiện, nơi tiệm giày cao su, trường học và sở giao dịch gạo nằm cạnh túp lều của người lao động. Ra ngoài, bạn có thể đi bộ tới nhà hải quan cũ, các ngân hàng và cầu tàu nổi lên xuống theo thủy triều.
  th:
    name: พิพิธภัณฑ์ประวัติศาสตร์สมัยใหม่คุนซาน
    description: คุนซานเปิดการค้ากับต่างชาติใน ค.ศ. 1899 และกลายเป็นประตูขนข้าวจากที่ราบโฮนัมไปญี่ปุ่น พิพิธภัณฑ์ริมท่าเรือเก่าแห่งนี้แสดงให้เห็นว่าใครต้องแบกรับต้นทุนของความรุ่งเรืองนั้น หลังชมประวัติการเดินเรือพันปีในทะเลเหลืองที่ชั้นล่าง ให้ขึ้นไปยังถนนจำลองยุคทศวรรษ 1930 ซึ่งมีร้านรองเท้ายาง โรงเรียน และตลาดค้าข้าว อยู่ใกล้กระท่อมของกรรมกร ด้านนอกเดินต่อไปถึงด่านศุลกากรเก่า ธนาคาร และโป๊ะเทียบเรือที่ขึ้นลงตามน้ำได้
  id:
    name: Museum Sejarah Modern Gunsan
    description: Setelah dibuka bagi perdagangan asing pada 1899, Gunsan menjadi gerbang pengiriman beras Dataran Honam ke Jepang. Museum di dekat dermaga lama ini menunjukkan siapa yang menanggung harga kemakmuran itu. Seusai seribu tahun pelayaran Laut Kuning di lantai dasar, naiklah ke replika jalan tahun 1930-an, tempat toko sepatu karet, sekolah, dan bursa beras berdiri dekat gubuk buruh. Di luar, bekas kantor pabean, bank, dan dermaga apung yang naik bersama pasang dapat dicapai dengan berjalan kaki.
