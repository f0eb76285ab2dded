id: tour-1553601
region: busan
lat: 35.165159
lng: 129.066876
address: 부산광역시 부산진구 동성로112번길 121-1
importance: 3
startDate: '2026-05-01'
endDate: '2026-05-17'
texts:
  ko:
    name: 부산연등회
    description: 부처님오신날을 앞두고 등을 밝혀 서로의 평안을 비는 연등회는 약 1,200년을 이어 온 풍습이자 유네스코 인류무형문화유산입니다. 부산에서는 한지로 만든 커다란 전통등이 도심의 밤을 밝히고, 연꽃 등을 든 시민들의 행렬이 거리를 지납니다. 불교 신자가 아니어도 누구나 함께할 수 있습니다.
  en:
    name: Busan Lotus Lantern Festival
    description: Lighting lanterns before Buddha's Birthday to wish one another peace is a custom some 1,200 years old, known as Yeondeunghoe and listed by UNESCO as intangible heritage. In Busan, large figures of mulberry paper glow in the city center, and a procession carries lotus lanterns through the streets. Everyone is welcome to take part, Buddhist or not.
  ja:
    name: 釜山燃灯会
    description: 釈迦の誕生日を前に灯をともし、互いの平安を祈る燃灯会は、約1200年続く風習で、ユネスコ無形文化遺産です。釜山では韓紙で作った大きな伝統灯籠が都心の夜を照らし、蓮の灯籠を手にした市民の行列が通りを進みます。仏教徒でなくても、だれでも参加できます。
  zh-Hans:
    name: 釜山燃灯会
    description: 在佛诞日前点灯、互祝平安的燃灯会，是延续约一千二百年的习俗，已列入联合国教科文组织非物质文化遗产名录。在釜山，韩纸扎成的大型传统彩灯照亮市中心，市民手提莲花灯列队穿过街道。不论是否信佛，人人都可以参加。
  es:
    name: Festival de los Faroles de Loto de Busan
    description: Encender faroles antes del cumpleaños de Buda para desearse paz es una costumbre de unos 1200 años, llamada Yeondeunghoe y reconocida por la Unesco como patrimonio inmaterial. En Busan, grandes figuras de papel de morera brillan en el centro y una procesión lleva faroles de loto por las calles. Todos pueden participar, sean budistas o no.
  pt:
    name: Festival das Lanternas de Lótus de Busan
    description: Acender lanternas antes do aniversário de Buda para desejar paz uns aos outros é um costume de cerca de 1.200 anos, chamado Yeondeunghoe e reconhecido pela Unesco como patrimônio imaterial. Em Busan, grandes figuras de papel de amoreira brilham no centro, e um cortejo leva lanternas de lótus pelas ruas. Todos podem participar, budistas ou não.
  vi:
    name: Lễ hội đèn lồng hoa sen Busan
    description: Thắp đèn trước lễ Phật đản để cầu bình an cho nhau là phong tục khoảng 1.200 năm tuổi, gọi là Yeondeunghoe, được UNESCO ghi danh là di sản phi vật thể. Ở Busan, những đèn lớn bằng giấy hanji tỏa sáng giữa trung tâm, và đoàn rước mang đèn hoa sen qua các phố. Ai cũng có thể tham gia, dù có theo đạo Phật hay không.
  th:
    name: เทศกาลโคมดอกบัวปูซาน
    description: การจุดโคมก่อนวันประสูติของพระพุทธเจ้าเพื่ออวยพรให้กันเรียกว่ายอนดึงฮเว เป็นประเพณีอายุราว 1,200 ปีและมรดกภูมิปัญญาของยูเนสโก ที่ปูซาน โคมกระดาษสาขนาดใหญ่ส่องสว่างกลางเมือง และมีขบวนชาวเมืองถือโคมดอกบัวไปตามถนน ทุกคนร่วมงานได้ไม่ว่าจะนับถือพุทธหรือไม่
  id:
    name: Festival Lentera Teratai Busan
    description: Menyalakan lentera menjelang hari lahir Buddha untuk saling mendoakan kedamaian adalah adat berusia sekitar 1.200 tahun, disebut Yeondeunghoe dan diakui UNESCO sebagai warisan takbenda. Di Busan, lentera besar dari kertas murbei menerangi pusat kota, dan arak-arakan membawa lentera teratai menyusuri jalan. Siapa pun boleh ikut, beragama Buddha ataupun tidak.
