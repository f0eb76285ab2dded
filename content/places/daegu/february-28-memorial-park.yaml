id: tour-2746368
region: daegu
lat: 35.869337
lng: 128.597182
address: 대구광역시 중구 동성로2길 80
importance: 2
category: history
placeType: park
era: modern
texts:
  ko:
    name: '2·28기념중앙공원'
    description: 동성로의 번화가 옆에 자리한 이 공원의 이름은 1960년 2월 28일에서 왔습니다. 그날은 일요일이었지만 당국은 학생들이 야당 유세에 가지 못하도록 등교를 지시했고, 대구의 고등학생들은 교문을 나서 거리에서 항의했습니다. 이 시위는 마산의 3·15 의거와 4·19 혁명으로 이어졌습니다. 초등학교가 옮겨 간 자리에 만든 공원에는 그날을 기리는 시비가 서 있습니다. 나무 그늘에 앉아 쉬면서 시위에 나선 이들이 십 대였다는 사실을 떠올려 보십시오.
  en:
    name: February 28 Memorial Park
    description: This park beside the shops of Dongseong-ro takes its name from 28 February 1960. It was a Sunday, but the authorities ordered pupils to attend school to keep them from an opposition rally, and Daegu's high school students marched out in protest. Their example was followed in Masan that March and nationwide in the April Revolution. Laid out where a primary school once stood, the park has a commemorative poem carved in stone. Rest under the trees and remember that those marchers were teenagers.
  ja:
    name: '2・28記念中央公園'
    description: 東城路の繁華街に隣り合うこの公園の名は、1960年2月28日に由来します。その日は日曜日でしたが、当局は生徒を野党の演説会に行かせないよう登校を命じ、大邱の高校生たちは校門を出て街頭で抗議しました。この動きは3月の馬山のデモ、そして四月革命へとつながります。小学校の跡地につくられた園内には、その日をたたえる詩碑が立っています。木陰で休みながら、声を上げたのが十代の若者だったことに思いをはせてみてください。
  zh-Hans:
    name: 二二八纪念中央公园
    description: 这座公园紧邻东城路商业街，名字来自1960年2月28日。那天是星期日，当局为阻止学生参加在野党的竞选集会而下令到校，大邱的高中生于是走出校门，上街抗议。这场示威引出了三月的马山抗争和席卷全国的四一九革命。公园建在一所小学的旧址上，园内立有纪念那一天的诗碑。在树荫下歇脚时不妨想一想，当年走上街头的都是十几岁的少年。
  es:
    name: Parque Conmemorativo del 28 de Febrero
    description: Este parque junto a las tiendas de Dongseong-ro debe su nombre al 28 de febrero de 1960. Era domingo, pero las autoridades ordenaron ir a clase para alejar a los alumnos de un mitin opositor, y los estudiantes de secundaria de Daegu salieron a protestar. Su ejemplo cundió en Masan en marzo y en todo el país con la Revolución de Abril. Creado donde hubo una escuela primaria, el parque tiene un poema conmemorativo grabado en piedra. Descanse bajo los árboles y recuerde que aquellos manifestantes eran adolescentes.
  pt:
    name: Parque Memorial 28 de Fevereiro
    description: Este parque ao lado das lojas de Dongseong-ro deve o nome a 28 de fevereiro de 1960. Era domingo, mas as autoridades mandaram os alunos à escola para afastá-los de um comício da oposição, e os secundaristas de Daegu saíram às ruas em protesto. O exemplo foi seguido em Masan, em março, e no país inteiro, na Revolução de Abril. Criado onde havia uma escola primária, o parque tem um poema comemorativo gravado em pedra. Descanse sob as árvores e lembre que aqueles manifestantes eram adolescentes.
  vi:
    name: Công viên Tưởng niệm 28 tháng 2
    description: Công viên cạnh phố mua sắm Dongseong-ro này mang tên ngày 28 tháng 2 năm 1960. Hôm ấy là Chủ nhật, nhưng chính quyền bắt học sinh đến trường để ngăn các em dự buổi vận động của phe đối lập, và học sinh trung học Daegu đã xuống đường phản đối. Tấm gương ấy lan đến Masan vào tháng 3 rồi ra cả nước trong Cách mạng Tháng Tư. Xây trên nền một trường tiểu học cũ, công viên có bia đá khắc thơ tưởng niệm. Hãy nghỉ chân dưới tán cây và nhớ rằng những người tuần hành khi ấy mới ở tuổi thiếu niên.
  th:
    name: สวนอนุสรณ์ 28 กุมภาพันธ์
    description: สวนข้างย่านร้านค้าทงซองโนแห่งนี้ได้ชื่อจากวันที่ 28 กุมภาพันธ์ ค.ศ. 1960 วันนั้นเป็นวันอาทิตย์ แต่ทางการสั่งให้นักเรียนไปโรงเรียนเพื่อกันไม่ให้ไปฟังการปราศรัยของฝ่ายค้าน นักเรียนมัธยมปลายแทกูจึงออกมาเดินประท้วง การลุกขึ้นครั้งนี้ส่งต่อไปยังมาซันในเดือนมีนาคมและทั่วประเทศในการปฏิวัติเดือนเมษายน สวนสร้างบนที่ตั้งเดิมของโรงเรียนประถมและมีศิลาสลักบทกวีรำลึก ลองนั่งพักใต้ร่มไม้และนึกดูว่าผู้เดินขบวนวันนั้นยังเป็นเพียงวัยรุ่น
  id:
    name: Taman Peringatan 28 Februari
    description: Taman di samping pertokoan Dongseong-ro ini dinamai menurut tanggal 28 Februari 1960. Hari itu Minggu, tetapi penguasa mewajibkan murid masuk sekolah agar tidak menghadiri kampanye oposisi, dan siswa sekolah menengah Daegu turun ke jalan memprotesnya. Teladan mereka diikuti di Masan pada Maret dan di seluruh negeri dalam Revolusi April. Taman di bekas lahan sekolah dasar ini memiliki puisi peringatan yang dipahat di batu. Beristirahatlah di bawah pohon dan ingatlah bahwa para demonstran itu masih remaja.
