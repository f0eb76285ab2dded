id: tour-126510
region: seoul
lat: 37.57098
lng: 126.995131
address: 서울특별시 종로구 종로 157
importance: 3
category: history
placeType: shrine
designation: historic-site
era: joseon
worldHeritageId: 738
texts:
  ko:
    name: 종묘
    description: 조선은 1395년, 역대 왕과 왕비의 신주를 모시려고 이 사당을 세웠습니다. 대가 이어질수록 정전을 옆으로 늘려, 지금은 열아홉 칸의 신실이 백 미터 남짓한 지붕 아래 이어집니다. 장식은 거의 없고 붉은 기둥과 넓은 돌 월대, 고요함만이 있습니다. 음악과 춤을 갖춘 유교 제례는 오늘날에도 거행되며, 사당과 의례 모두 유네스코의 인정을 받았습니다. 돌길 가운데의 높은 부분은 혼령이 다니는 길이니 옆으로 걸어 주십시오.
  en:
    name: Jongmyo Shrine
    description: Joseon founded this shrine in 1395 to hold the spirit tablets of its kings and queens. As generations passed, the main hall was extended sideways, until nineteen chambers stood beneath a roof about a hundred metres long. There is almost no ornament, only red pillars, a broad stone terrace and silence. Confucian rites with music and dance are still performed, and UNESCO recognizes both shrine and ceremony. Please walk beside the raised centre of the stone path, which is reserved for the spirits.
  ja:
    name: 宗廟
    description: 朝鮮王朝は1395年、歴代の王と王妃の位牌を祀るためにこの廟を建てました。代を重ねるごとに正殿を横へ増築し、今では19の神室が約100メートルの屋根の下に連なります。装飾はほとんどなく、あるのは赤い柱と広い石の基壇、そして静けさだけです。音楽と舞を伴う儒教の祭礼は今も行われ、廟と儀礼の両方がユネスコに登録されています。石畳の中央の一段高い部分は霊が通る道ですので、その脇をお歩きください。
  zh-Hans:
    name: 宗庙
    description: 朝鲜王朝于1395年建起这座祠庙，供奉历代国王与王妃的神位。随着世代更替，正殿不断横向扩建，最终十九间神室排列在长约一百米的屋顶之下。这里几乎没有装饰，只有红色的柱子、宽阔的石砌月台和一片寂静。配有乐舞的儒家祭礼至今仍在举行，祠庙与仪式都已列入联合国教科文组织的名录。石路中间高起的部分是留给神灵通行的，请走两侧。
  es:
    name: Santuario Jongmyo
    description: 'Joseon fundó este santuario en 1395 para guardar las tablillas espirituales de sus reyes y reinas. Con las generaciones, el edificio principal fue creciendo a lo ancho hasta reunir diecinueve cámaras bajo un tejado de unos cien metros. Apenas hay adornos: solo pilares rojos, una amplia terraza de piedra y silencio. Todavía se celebran ritos confucianos con música y danza, y la Unesco reconoce tanto el santuario como la ceremonia. Evite pisar el centro elevado del sendero de piedra, reservado a los espíritus.'
  pt:
    name: Santuário Jongmyo
    description: 'Joseon fundou este santuário em 1395 para guardar as tabuletas espirituais de seus reis e rainhas. Com o passar das gerações, o salão principal cresceu para os lados, até reunir dezenove câmaras sob um telhado de cerca de cem metros. Quase não há ornamentos: só pilares vermelhos, um amplo terraço de pedra e silêncio. Ritos confucianos com música e dança ainda são celebrados, e a Unesco reconhece tanto o santuário quanto a cerimônia. Evite pisar no centro elevado do caminho de pedra, reservado aos espíritos.'
  vi:
    name: Đền Jongmyo
    description: Triều Joseon lập tông miếu này năm 1395 để thờ bài vị các vua và vương hậu. Qua nhiều đời, chính điện được nối dài sang bên, cho đến khi mười chín gian thờ nằm dưới mái ngói dài khoảng một trăm mét. Hầu như không có trang trí, chỉ có hàng cột đỏ, thềm đá rộng và sự tĩnh lặng. Lễ tế Nho giáo với nhạc và múa vẫn được cử hành, và cả ngôi đền lẫn nghi lễ đều được UNESCO công nhận. Xin đừng bước lên phần nhô cao giữa lối đá, vì đó là đường dành cho các linh hồn.
  th:
    name: ศาลเจ้าจงมโย
    description: โชซอนสร้างศาลแห่งนี้ใน ค.ศ. 1395 เพื่อประดิษฐานป้ายวิญญาณของกษัตริย์และพระมเหสี เมื่อผ่านไปหลายรัชกาล อาคารหลักถูกต่อออกด้านข้างจนมีห้องบูชาสิบเก้าห้องใต้หลังคายาวราวหนึ่งร้อยเมตร ที่นี่แทบไม่มีเครื่องประดับ มีเพียงเสาสีแดง ลานหินกว้าง และความเงียบ พิธีเซ่นไหว้แบบขงจื๊อพร้อมดนตรีและการร่ายรำยังจัดอยู่จนทุกวันนี้ และยูเนสโกขึ้นทะเบียนทั้งตัวศาลและพิธี โปรดอย่าเดินบนส่วนที่ยกสูงกลางทางหิน เพราะสงวนไว้ให้ดวงวิญญาณ
  id:
    name: Kuil Leluhur Jongmyo
    description: Joseon mendirikan kuil ini pada 1395 untuk menyimpan papan arwah para raja dan ratunya. Dari generasi ke generasi, balai utama diperpanjang ke samping hingga sembilan belas bilik berjajar di bawah atap sepanjang kira-kira seratus meter. Nyaris tak ada hiasan, hanya tiang merah, pelataran batu yang luas, dan keheningan. Upacara Konfusianisme dengan musik dan tari masih digelar, dan UNESCO mengakui kuil maupun upacaranya. Mohon jangan menginjak bagian tengah jalan batu yang ditinggikan, karena dikhususkan bagi arwah.
