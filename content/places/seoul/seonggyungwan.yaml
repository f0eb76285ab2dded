id: tour-126517
region: seoul
lat: 37.585486
lng: 126.996705
address: 서울특별시 종로구 성균관로 31
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
texts:
  ko:
    name: 문묘와 성균관
    description: '1398년 이 자리에 세운 성균관은 조선 최고의 교육 기관으로, 선발된 유생들이 함께 먹고 자며 과거를 준비했습니다. 나랏일이 그릇되었다고 여기면 식사를 거부하거나 학교를 비워 왕에게 항의하기도 했습니다. 앞쪽은 공자와 성현에게 지금도 제사를 올리는 문묘이고, 뒤쪽은 배움의 공간입니다. 긴 기숙사 두 채 사이에 선 강당 명륜당은 천 원 지폐에도 그려져 있습니다. 그 앞의 수백 년 된 은행나무들은 늦가을이면 마당을 온통 금빛으로 덮습니다.'
  en:
    name: Seonggyungwan and Munmyo Shrine
    description: Founded on this site in 1398, Seonggyungwan was Joseon's highest school, where selected scholars lived together while preparing for the state examinations. When they disagreed with the king, they refused meals or walked out. The front section is Munmyo, where rites still honour Confucius and other sages, and the rear was for study. Myeongnyundang, the lecture hall between two long dormitories, appears on the thousand-won note. In late autumn, the centuries-old ginkgo trees before it cover the whole courtyard in gold.
  ja:
    name: 文廟と成均館
    description: '1398年にこの地に建てられた成均館は朝鮮王朝の最高学府で、選ばれた儒生が寝食を共にして科挙に備えました。国政に異議があれば、食事を拒んだり学校を出たりして王に抗議したといいます。手前は今も孔子や先賢の祭祀を行う文廟、奥は学びの場です。二棟の長い寄宿舎に挟まれた講堂の明倫堂は、千ウォン紙幣にも描かれています。その前に立つ樹齢数百年のイチョウは、晩秋になると庭一面を金色に染めます。'
  zh-Hans:
    name: 文庙与成均馆
    description: 成均馆于1398年建在此地，是朝鲜王朝的最高学府，经过选拔的儒生在这里同吃同住，准备科举。与国王意见相左时，他们会以拒食或离校来抗议。前面是文庙，至今仍祭祀孔子和历代先贤，后面则是讲学之所。夹在两排长长的宿舍之间的讲堂叫明伦堂，一千韩元纸币上就印着它。每到深秋，堂前树龄数百年的银杏便把整个庭院铺成金色。
  es:
    name: Seonggyungwan y santuario Munmyo
    description: Fundada aquí en 1398, Seonggyungwan era la máxima escuela de Joseon, donde estudiantes selectos convivían mientras preparaban los exámenes de Estado. Cuando discrepaban del rey, se negaban a comer o abandonaban el recinto. La parte delantera es Munmyo, donde aún se honra a Confucio y a otros sabios; la trasera se dedicaba al estudio. Myeongnyundang, el aula situada entre dos largos dormitorios, figura en el billete de mil wones. A finales de otoño, los ginkgos centenarios que tiene delante cubren de oro todo el patio.
  pt:
    name: Seonggyungwan e santuário Munmyo
    description: Fundada aqui em 1398, Seonggyungwan era a mais alta escola de Joseon, onde alunos selecionados moravam juntos enquanto se preparavam para os exames do Estado. Quando discordavam do rei, recusavam as refeições ou deixavam o local. A parte da frente é o Munmyo, onde ritos ainda homenageiam Confúcio e outros sábios; a dos fundos servia ao estudo. O Myeongnyundang, salão de aulas entre dois longos dormitórios, aparece na nota de mil wons. No fim do outono, os ginkgos centenários diante dele cobrem o pátio de dourado.
  vi:
    name: Văn miếu và Seonggyungwan
    description: Được lập tại đây năm 1398, Seonggyungwan là trường học cao nhất của Joseon, nơi các nho sinh được tuyển chọn cùng ăn ở để ôn thi khoa cử. Khi bất đồng với vua, họ bỏ bữa hoặc rời trường để phản đối. Phía trước là Văn miếu, nơi vẫn tế Khổng Tử và các bậc hiền triết, phía sau là khu học tập. Giảng đường Myeongnyundang nằm giữa hai dãy ký túc dài được in trên tờ một nghìn won. Cuối thu, những cây bạch quả hàng trăm tuổi trước thềm phủ vàng cả khoảng sân.
  th:
    name: ซองกยุนกวานและศาลมุนมโย
    description: ซองกยุนกวานตั้งขึ้นที่นี่ใน ค.ศ. 1398 เป็นสถานศึกษาสูงสุดของโชซอน บัณฑิตที่ผ่านการคัดเลือกกินอยู่ร่วมกันเพื่อเตรียมสอบรับราชการ เมื่อไม่เห็นด้วยกับกษัตริย์ พวกเขาจะงดอาหารหรือพากันออกจากสำนัก ส่วนหน้าคือศาลมุนมโยที่ยังมีพิธีบูชาขงจื๊อและเหล่าปราชญ์ ส่วนหลังใช้เล่าเรียน หอบรรยายมยองนยุนดังซึ่งอยู่ระหว่างหอพักยาวสองหลังปรากฏบนธนบัตรหนึ่งพันวอน ปลายฤดูใบไม้ร่วง ต้นแปะก๊วยอายุหลายร้อยปีด้านหน้าจะปูลานเป็นสีทอง
  id:
    name: Seonggyungwan dan Kuil Munmyo
    description: Didirikan di sini pada 1398, Seonggyungwan adalah sekolah tertinggi Joseon, tempat pelajar pilihan tinggal bersama sambil menyiapkan ujian negara. Bila tidak sependapat dengan raja, mereka menolak makan atau meninggalkan sekolah. Bagian depan adalah Munmyo, tempat Konfusius dan para bijak masih dihormati lewat upacara, sedangkan bagian belakang untuk belajar. Myeongnyundang, balai kuliah di antara dua asrama panjang, tergambar pada uang seribu won. Pada akhir musim gugur, pohon ginkgo berusia ratusan tahun di depannya menyelimuti halaman dengan warna emas.
