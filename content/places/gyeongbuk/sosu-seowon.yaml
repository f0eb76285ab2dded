id: tour-126201
region: gyeongbuk
lat: 36.925249
lng: 128.579069
address: 경상북도 영주시 순흥면 소백로 2740
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 소수서원
    description: 한국의 서원은 여기에서 시작되었습니다. 풍기군수 주세붕은 고려에 성리학을 들여온 이 고장 학자 안향의 사당을 짓고, 1543년 그 곁에 학교를 열었습니다. 1550년에는 이황의 건의로 임금이 소수라는 이름을 내려, 나라가 공인한 첫 서원이 되었습니다. 정해진 틀이 생기기 전이라 건물들이 대칭을 따르지 않고 자유롭게 놓여 있습니다. 입구의 솔숲에서 깃대를 받치던 돌기둥 한 쌍을 찾아보십시오. 이 자리가 본래 숙수사라는 절이었음을 알려 줍니다.
  en:
    name: Sosu Seowon Confucian Academy
    description: Korea's private Confucian academies began here. The magistrate Ju Se-bung built a shrine to An Hyang, the local scholar who had introduced Neo-Confucianism to the country, and opened a school beside it in 1543. In 1550, at Yi Hwang's request, the king granted the name Sosu, making it the first royally chartered academy. No standard plan yet existed, so the buildings sit freely, without symmetry. Among the pines at the entrance, find two stone flagpole supports, left by a Buddhist temple that once occupied the site.
  ja:
    name: 紹修書院
    description: 韓国の書院はここから始まりました。郡守の周世鵬は、高麗に朱子学を伝えた地元の学者、安珦の祠堂を建て、1543年にその隣に学校を開きました。1550年には李滉の求めで王から「紹修」の名が贈られ、国が公認した最初の書院となりました。定型ができる前だったため、建物は左右対称にとらわれず自由に配置されています。入口の松林で、旗ざおを支えた一対の石柱を探してみてください。ここがもとは寺だった名残です。
  zh-Hans:
    name: 绍修书院
    description: 韩国的书院发源于此。郡守周世鹏为把理学引入高丽的本地学者安珦建祠，并于1543年在祠旁办学。1550年，经李滉奏请，国王赐名“绍修”，这里成为第一所获朝廷赐额的书院。当时书院的格局尚无定式，所以房舍不求对称，布置得颇为自由。请在入口的松林里找一找那对支撑幡杆的石柱，它们说明这里原本是一座佛寺。
  es:
    name: Academia confuciana Sosu Seowon
    description: Aquí nacieron las academias confucianas privadas de Corea. El magistrado Ju Se-bung levantó un santuario a An Hyang, el erudito local que introdujo el neoconfucianismo en el país, y abrió al lado una escuela en 1543. En 1550, a petición de Yi Hwang, el rey le otorgó el nombre de Sosu y la hizo la primera con reconocimiento real. Aún no había un plano modelo, y los edificios se reparten sin simetría. Entre los pinos de la entrada, busque dos soportes de mástil de piedra, restos del templo budista que hubo aquí.
  pt:
    name: Academia Confuciana Sosu Seowon
    description: Aqui nasceram as academias confucianas privadas da Coreia. O magistrado Ju Se-bung ergueu um santuário a An Hyang, o erudito local que introduziu o neoconfucionismo no país, e abriu ao lado uma escola em 1543. Em 1550, a pedido de Yi Hwang, o rei concedeu o nome Sosu, tornando-a a primeira com reconhecimento real. Ainda não havia planta padrão, e os prédios se distribuem sem simetria. Entre os pinheiros da entrada, procure dois suportes de mastro em pedra, restos do templo budista que existiu aqui.
  vi:
    name: Học viện Nho giáo Sosu Seowon
    description: Các trường Nho học tư của Hàn Quốc khởi nguồn từ đây. Quan quận Ju Se-bung lập đền thờ An Hyang, học giả địa phương đã đưa Tống Nho vào đất nước, rồi mở trường bên cạnh năm 1543. Năm 1550, theo lời tâu của Yi Hwang, vua ban tên Sosu, biến đây thành trường đầu tiên được triều đình công nhận. Vì chưa có khuôn mẫu, các gian nhà được bố trí tự do, không đối xứng. Giữa rừng thông ở lối vào, hãy tìm hai trụ đá đỡ cột phướn, dấu tích ngôi chùa từng ở đây.
  th:
    name: สำนักขงจื๊อโซซูซอวอน
    description: สำนักขงจื๊อเอกชนของเกาหลีเริ่มต้นที่นี่ เจ้าเมืองชูเซบุงสร้างศาลให้อันฮยัง ปราชญ์ท้องถิ่นผู้นำลัทธิขงจื๊อใหม่เข้าประเทศ แล้วเปิดโรงเรียนข้างศาลใน ค.ศ. 1543 ต่อมาใน ค.ศ. 1550 กษัตริย์พระราชทานชื่อโซซูตามคำขอของอีฮวัง จึงเป็นสำนักแรกที่ราชสำนักรับรอง ขณะนั้นยังไม่มีผังมาตรฐาน อาคารจึงวางอย่างอิสระไม่สมมาตร ในดงสนตรงทางเข้า ลองหาเสาหินคู่สำหรับยึดเสาธง ซึ่งเหลือจากวัดที่เคยตั้งอยู่ตรงนี้
  id:
    name: Akademi Konfusianisme Sosu Seowon
    description: Akademi Konfusianisme swasta Korea bermula di sini. Bupati Ju Se-bung membangun tempat pemujaan bagi An Hyang, cendekiawan setempat yang memperkenalkan Neo-Konfusianisme ke negeri ini, lalu membuka sekolah di sampingnya pada 1543. Pada 1550, atas permohonan Yi Hwang, raja menganugerahkan nama Sosu, menjadikannya akademi pertama yang diakui kerajaan. Belum ada denah baku, sehingga bangunannya tersebar tanpa simetri. Di antara pinus dekat gerbang, carilah dua batu penyangga tiang panji, sisa kuil Buddha yang pernah berdiri di sini.
