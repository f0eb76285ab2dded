id: tour-127334
region: jeonnam
lat: 34.786212
lng: 126.382664
address: 전남 목포시 중앙동2가
importance: 3
category: history
placeType: street
designation: registered-heritage
era: colonial-period
isTop100: true
texts:
  ko:
    name: 목포 근대역사문화공간
    description: 바둑판처럼 반듯한 이 거리는 1897년 개항 뒤 갯벌을 메워 만든 외국인 거류지였습니다. 일본인 상인들이 평지를 차지하는 동안 한국인들은 유달산 비탈의 좁은 골목에 모여 살았습니다. 2018년에는 건물 하나가 아닌 동네 전체가 문화유산으로 등록되었습니다. 요즘 간판 위로 눈을 들면 일본식 목조 주택과 상점의 2층이 그대로 보입니다. 육중한 서양식 건물은 농지를 수탈하던 동양척식주식회사의 지점으로, 지금은 근대역사관 2관이 되어 그 시절의 사진을 전시합니다.
  en:
    name: Mokpo Modern History District
    description: This tidy street grid was laid out on reclaimed mudflats as a foreign settlement after the port opened in 1897. Japanese merchants took the level ground, while Koreans crowded into lanes on the slopes of Mount Yudalsan. In 2018 the whole neighbourhood was registered as heritage. Look above today's shop signs to see the upper floors of Japanese-style wooden houses and stores. The imposing former branch of the Oriental Development Company, which amassed Korean farmland, now shows period photographs as Hall 2 of the history museum.
  ja:
    name: 木浦近代歴史文化空間
    description: 碁盤の目のように整ったこの通りは、1897年の開港後に干潟を埋め立てて造られた外国人居留地でした。日本人商人が平地を占める一方、朝鮮の人々は儒達山の斜面の狭い路地に集まって暮らしました。2018年には街区全体が文化遺産に登録されています。今の看板の上に目を向けると、日本式の木造住宅や商店の二階が残っています。重厚な建物は農地の収奪を進めた東洋拓殖株式会社の旧支店で、現在は近代歴史館2館として当時の写真を展示しています。
  zh-Hans:
    name: 木浦近代历史文化街区
    description: 这片棋盘般整齐的街道，是1897年开埠后填平滩涂建成的外国人居留地。日本商人占据了平地，韩国人则挤在儒达山山坡的窄巷里。2018年，整个街区被登记为文化遗产。把目光移到如今的招牌上方，还能看到日式木造住宅和店铺的二楼。那座厚重的建筑曾是掠夺农田的东洋拓殖株式会社的分社，现为近代历史馆2馆，展出那个年代的照片。
  es:
    name: Barrio de Historia Moderna de Mokpo
    description: Esta ordenada cuadrícula se trazó sobre marismas rellenadas como concesión extranjera tras la apertura del puerto en 1897. Los comerciantes japoneses ocuparon el llano, mientras los coreanos se apiñaban en callejuelas de las laderas del monte Yudalsan. En 2018, el barrio entero se registró como patrimonio. Mire por encima de los letreros actuales y verá los pisos altos de casas y tiendas de madera de estilo japonés. La imponente sucursal de la Compañía de Desarrollo Oriental, que acaparó tierras coreanas, expone hoy fotografías de época como segundo edificio del museo de historia.
  pt:
    name: Bairro de História Moderna de Mokpo
    description: Esta malha regular de ruas foi traçada sobre lodaçais aterrados como concessão estrangeira após a abertura do porto, em 1897. Os comerciantes japoneses ocuparam a parte plana, enquanto os coreanos se apertavam em vielas nas encostas do monte Yudalsan. Em 2018, o bairro inteiro foi registrado como patrimônio. Olhe acima dos letreiros atuais para ver os andares superiores de casas e lojas de madeira em estilo japonês. A imponente filial da Companhia de Desenvolvimento Oriental, que se apossou de terras coreanas, hoje exibe fotos de época como segundo prédio do museu de história.
  vi:
    name: Khu phố lịch sử cận đại Mokpo
    description: Những con phố ô bàn cờ này được lập trên bãi bùn san lấp, làm khu ngoại kiều sau khi cảng mở cửa năm 1897. Thương nhân Nhật chiếm phần đất bằng, còn người Hàn chen chúc trong các ngõ nhỏ trên sườn núi Yudalsan. Năm 2018, cả khu phố được đăng ký là di sản. Hãy nhìn lên phía trên các biển hiệu ngày nay để thấy tầng hai của những ngôi nhà và cửa tiệm gỗ kiểu Nhật. Tòa chi nhánh bề thế của Công ty Khai thác Phương Đông, từng thâu tóm ruộng đất, nay là tòa 2 của bảo tàng lịch sử, trưng bày ảnh thời ấy.
  th:
    name: ย่านประวัติศาสตร์สมัยใหม่มกโพ
    description: ถนนที่ตัดเป็นตารางนี้สร้างบนหาดเลนที่ถมขึ้นเป็นเขตชาวต่างชาติหลังเปิดท่าเรือใน ค.ศ. 1897 พ่อค้าญี่ปุ่นครองพื้นที่ราบ ส่วนชาวเกาหลีอยู่กันแออัดตามตรอกบนลาดเขายูดัลซาน ใน ค.ศ. 2018 ทั้งย่านได้ขึ้นทะเบียนเป็นมรดกวัฒนธรรม ลองมองเหนือป้ายร้านปัจจุบัน จะเห็นชั้นบนของบ้านและร้านค้าไม้แบบญี่ปุ่น อาคารใหญ่โอ่อ่าคือสาขาเก่าของบริษัทพัฒนาบูรพาซึ่งเคยกว้านยึดที่นาของชาวเกาหลี ปัจจุบันเป็นอาคาร 2 ของพิพิธภัณฑ์ประวัติศาสตร์ จัดแสดงภาพถ่ายจากยุคนั้น
  id:
    name: Kawasan Sejarah Modern Mokpo
    description: Jalan berpetak rapi ini dibangun di atas lumpur reklamasi sebagai permukiman asing setelah pelabuhan dibuka pada 1897. Pedagang Jepang menguasai tanah datar, sedangkan orang Korea berdesakan di gang-gang lereng Gunung Yudalsan. Pada 2018, seluruh kawasan didaftarkan sebagai cagar budaya. Lihatlah ke atas papan nama toko masa kini untuk menemukan lantai dua rumah dan toko kayu bergaya Jepang. Bekas kantor cabang megah Perusahaan Pembangunan Oriental, yang merampas lahan tani Korea, kini memamerkan foto zaman itu sebagai Gedung 2 museum sejarah.
