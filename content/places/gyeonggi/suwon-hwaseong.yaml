id: tour-125555
region: gyeonggi
lat: 37.287298
lng: 127.012098
address: 경기도 수원시 장안구 영화동
importance: 3
category: history
placeType: fortress
designation: historic-site
era: joseon
worldHeritageId: 817
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 수원 화성
    description: 정조는 아버지 사도세자의 무덤을 가까이 옮긴 뒤, 1794년부터 1796년까지 이 성곽 도시를 건설했습니다. 학자 정약용이 무거운 돌을 드는 거중기를 고안했고, 일꾼들은 품삯을 받았습니다. 공사 기록이 워낙 상세해 한국전쟁으로 부서진 부분도 그대로 되살릴 수 있었으며, 1997년 세계유산이 되었습니다. 돌과 벽돌로 쌓은 성벽은 6킬로미터 가까이 이어집니다. 다 걷기 어렵다면 일곱 개의 수문이 있는 화홍문과 연못 위의 정자 방화수류정부터 찾아보십시오.
  en:
    name: Suwon Hwaseong Fortress
    description: King Jeongjo built this walled city between 1794 and 1796, after moving the tomb of his father, Prince Sado, nearby. The scholar Jeong Yak-yong devised a hoist for the heavy stones, and the labourers were paid wages. Construction records were so detailed that Korean War damage could be faithfully repaired, and World Heritage listing followed in 1997. The stone and brick walls run nearly six kilometres. If time is short, start with Hwahongmun, the seven-arched water gate, and Banghwasuryujeong, the pavilion above the pond.
  ja:
    name: 水原華城
    description: 正祖は父、思悼世子の墓を近くに移した後、1794年から1796年にかけてこの城郭都市を築きました。学者の丁若鏞が重い石を吊り上げる機械を考案し、働く人々には賃金が支払われました。工事の記録が非常に詳しかったため、朝鮮戦争で壊れた部分も忠実に復元でき、1997年に世界遺産となりました。石と煉瓦の城壁は6キロ近く続きます。時間がなければ、七つのアーチを持つ水門の華虹門と、池を見下ろす訪花随柳亭から訪ねてください。
  zh-Hans:
    name: 水原华城
    description: 正祖把父亲思悼世子的陵墓迁到附近之后，于1794年至1796年修筑了这座城池。学者丁若镛设计了吊运巨石的举重机，工匠们也都领到了工钱。由于施工记录极为详尽，朝鲜战争中损毁的部分得以忠实修复，华城于1997年列入世界遗产。砖石砌成的城墙绵延近六公里。如果时间有限，可以先看七孔水门华虹门，以及俯临池塘的访花随柳亭。
  es:
    name: Fortaleza Hwaseong de Suwon
    description: El rey Jeongjo construyó esta ciudad amurallada entre 1794 y 1796, tras trasladar cerca la tumba de su padre, el príncipe Sado. El erudito Jeong Yak-yong ideó una grúa para las piedras, y los obreros cobraron un salario. Los registros de obra eran tan detallados que permitieron reparar fielmente los daños de la guerra de Corea, y en 1997 fue declarada Patrimonio Mundial. La muralla de piedra y ladrillo mide casi seis kilómetros. Si tiene poco tiempo, empiece por Hwahongmun, la compuerta de siete arcos, y Banghwasuryujeong, el pabellón sobre el estanque.
  pt:
    name: Fortaleza Hwaseong de Suwon
    description: O rei Jeongjo construiu esta cidade murada entre 1794 e 1796, após transferir para perto o túmulo do pai, o príncipe Sado. O erudito Jeong Yak-yong projetou um guindaste para as pedras, e os operários receberam salário. Os registros da obra eram tão detalhados que permitiram reparar fielmente os danos da Guerra da Coreia, e em 1997 veio o título de Patrimônio Mundial. A muralha de pedra e tijolo tem quase seis quilômetros. Com pouco tempo, comece pelo Hwahongmun, a comporta de sete arcos, e pelo Banghwasuryujeong, o pavilhão sobre o lago.
  vi:
    name: Thành Hwaseong ở Suwon
    description: Vua Jeongjo xây tòa thành này từ năm 1794 đến 1796, sau khi dời mộ cha là thế tử Sado về gần đây. Học giả Jeong Yak-yong chế ra máy nâng đá nặng, còn thợ xây được trả công. Hồ sơ thi công chi tiết đến mức những hư hại trong Chiến tranh Triều Tiên được phục hồi đúng nguyên mẫu, và năm 1997 thành trở thành Di sản Thế giới. Tường đá và gạch dài gần sáu kilômét. Nếu ít thời gian, hãy bắt đầu từ Hwahongmun, cửa nước bảy vòm, và Banghwasuryujeong, ngôi đình nhìn xuống hồ.
  th:
    name: ป้อมฮวาซองแห่งซูวอน
    description: พระเจ้าชองโจทรงสร้างเมืองป้อมนี้ระหว่าง ค.ศ. 1794 ถึง 1796 หลังย้ายสุสานขององค์ชายซาโดผู้เป็นพระบิดามาไว้ใกล้ ๆ ปราชญ์ชองยักยงคิดค้นเครื่องยกหินหนัก และคนงานได้รับค่าจ้าง บันทึกการก่อสร้างละเอียดมากจนซ่อมส่วนที่เสียหายจากสงครามเกาหลีได้ตรงตามเดิม และได้เป็นมรดกโลกใน ค.ศ. 1997 กำแพงหินและอิฐยาวเกือบหกกิโลเมตร หากมีเวลาน้อย ให้เริ่มที่ฮวาฮงมุน ประตูน้ำเจ็ดช่องโค้ง และพังฮวาซูรยูจอง ศาลาเหนือสระน้ำ
  id:
    name: Benteng Hwaseong Suwon
    description: Raja Jeongjo membangun kota bertembok ini antara 1794 dan 1796, setelah memindahkan makam ayahnya, Pangeran Sado, ke dekat sini. Cendekiawan Jeong Yak-yong merancang alat pengangkat batu, dan para pekerja menerima upah. Catatan pembangunannya begitu rinci sehingga kerusakan akibat Perang Korea dapat dipugar sesuai aslinya, lalu status Warisan Dunia menyusul pada 1997. Tembok batu dan batanya membentang hampir enam kilometer. Jika waktu terbatas, mulailah dari Hwahongmun, pintu air berlengkung tujuh, dan Banghwasuryujeong, paviliun di atas kolam.
