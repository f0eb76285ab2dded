id: tour-1997221
region: busan
lat: 35.097461
lng: 129.010597
address: 부산광역시 사하구 감내2로 203
importance: 3
category: culture
placeType: village
era: modern
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 감천문화마을
    description: '1950년대에 전쟁 피란민과 태극도 신도들이 이 가파른 골짜기에 터를 잡았습니다. 앞집이 뒷집의 전망을 가리지 않고 골목은 모두 서로 통하도록 지어, 마을 전체가 계단 모양이 되었습니다. 오랫동안 가난한 산동네였으나 2009년부터 예술가와 주민이 벽화와 조형물, 공방을 더했습니다. 난간에 앉은 어린 왕자 곁에서는 파스텔 빛 지붕이 항구까지 내려가는 모습이 보입니다. 지금도 주민이 사는 집들이니 골목에서는 목소리를 낮춰 주십시오.'
  en:
    name: Gamcheon Culture Village
    description: War refugees and followers of the Taegeukdo religion settled this steep valley in the 1950s. They built so that no house blocked the view of the one behind and every alley connected, turning the hillside into a staircase. The neighbourhood stayed poor for decades, until artists and residents began adding murals, sculptures and workshops in 2009. From the Little Prince statue, you can see pastel roofs stepping down toward the harbour. These are still people's homes, so please keep your voice low in the lanes.
  ja:
    name: 甘川文化村
    description: '1950年代、戦争の避難民と太極道の信者がこの急な谷に住み着きました。前の家が後ろの家の眺めを遮らず、どの路地もつながるように建てたため、村全体が階段のような形になりました。長く貧しい地区でしたが、2009年から芸術家と住民が壁画やオブジェ、工房を加えてきました。星の王子さまの像のそばからは、パステル色の屋根が港へ下っていく様子が見えます。今も人が暮らす家々ですので、路地では静かにお歩きください。'
  zh-Hans:
    name: 甘川文化村
    description: '20世纪50年代，战争难民和太极道信徒在这片陡峭的山谷落脚。他们建房时讲究前屋不挡后屋的视野、条条小巷彼此相通，整面山坡于是成了一道阶梯。这里曾长期是贫困街区，2009年起，艺术家和居民陆续添上壁画、雕塑和工坊。站在小王子雕像旁，可以看到粉彩色的屋顶一层层铺向港口。这些房子至今有人居住，走在巷中请放低声音。'
  es:
    name: Aldea Cultural de Gamcheon
    description: Refugiados de guerra y fieles de la religión Taegeukdo poblaron este empinado valle en los años cincuenta. Construyeron de modo que ninguna casa tapara la vista a la de atrás y todos los callejones se comunicaran, y la ladera se volvió una escalera. Tras décadas de pobreza, artistas y vecinos empezaron en 2009 a añadir murales, esculturas y talleres. Desde la estatua del Principito verá los tejados de colores pastel bajar hacia el puerto. Aquí sigue viviendo gente, así que hable en voz baja.
  pt:
    name: Vila Cultural de Gamcheon
    description: Refugiados de guerra e fiéis da religião Taegeukdo ocuparam este vale íngreme nos anos 1950. Construíram de modo que nenhuma casa tapasse a vista da de trás e todos os becos se ligassem, e a encosta virou uma escadaria. Depois de décadas de pobreza, artistas e moradores começaram em 2009 a acrescentar murais, esculturas e ateliês. Da estátua do Pequeno Príncipe, você vê os telhados em tons pastel descendo até o porto. As casas continuam habitadas, por isso fale baixo nas vielas.
  vi:
    name: Làng văn hóa Gamcheon
    description: Vào thập niên 1950, dân chạy nạn chiến tranh và tín đồ đạo Taegeukdo đến lập nghiệp ở thung lũng dốc này. Họ xây sao cho nhà trước không che tầm nhìn nhà sau và mọi ngõ đều thông nhau, biến sườn đồi thành những bậc thang. Sau nhiều thập kỷ nghèo khó, từ năm 2009 nghệ sĩ cùng cư dân thêm vào tranh tường, tượng và xưởng thủ công. Từ tượng Hoàng tử bé, bạn sẽ thấy mái nhà màu phấn đổ dần xuống cảng. Đây vẫn là nơi người dân sinh sống, xin hãy nói khẽ.
  th:
    name: หมู่บ้านวัฒนธรรมคัมชอน
    description: ผู้ลี้ภัยสงครามและผู้นับถือลัทธิแทกึกโดมาตั้งถิ่นฐานในหุบเขาชันแห่งนี้ช่วงทศวรรษ 1950 พวกเขาสร้างบ้านไม่ให้หลังหน้าบังวิวหลังถัดไป และให้ทุกตรอกเชื่อมถึงกัน ไหล่เขาจึงกลายเป็นขั้นบันได ชุมชนยากจนอยู่หลายสิบปี จนศิลปินและชาวบ้านเริ่มเติมภาพวาดฝาผนัง ประติมากรรม และห้องทำงานศิลป์ใน ค.ศ. 2009 จากรูปปั้นเจ้าชายน้อยจะเห็นหลังคาสีพาสเทลลดหลั่นลงสู่ท่าเรือ บ้านเหล่านี้ยังมีคนอาศัยอยู่ โปรดเบาเสียงเมื่อเดินในตรอก
  id:
    name: Desa Budaya Gamcheon
    description: Pengungsi perang dan penganut ajaran Taegeukdo menetap di lembah curam ini pada 1950-an. Mereka membangun agar tak ada rumah yang menghalangi pandangan rumah di belakangnya dan semua gang saling terhubung, sehingga lereng ini menyerupai tangga. Setelah puluhan tahun miskin, pada 2009 seniman dan warga mulai menambahkan mural, patung, dan sanggar. Dari patung Pangeran Kecil, tampak atap berwarna pastel berundak turun ke pelabuhan. Rumah-rumah ini masih dihuni, jadi pelankan suara Anda di gang.
