id: tour-506534
region: chungnam
lat: 36.314822
lng: 126.515029
address: 충청남도 보령시 신흑동
importance: 3
startDate: '2026-07-24'
endDate: '2026-08-09'
texts:
  ko:
    name: 보령머드축제
    description: 갯벌 진흙으로 만든 화장품을 알리려던 행사가 세계의 여행자가 모이는 여름 잔치가 되었습니다. 대천해수욕장 옆에서 진흙 미끄럼틀을 타고 머드 물대포를 맞으며 춤추다 보면 모두가 똑같은 잿빛이 됩니다. 가족을 위한 구역이 따로 있고 밤에는 큰 공연이 열립니다. 버려도 되는 옷과 휴대전화 방수팩을 챙기시기 바랍니다.
  en:
    name: Boryeong Mud Festival
    description: What began as a promotion for cosmetics made from tidal mud is now a summer party for travelers from everywhere. Beside Daecheon Beach, people slide, dance and get blasted by mud cannons until everyone is the same shade of gray. Families have their own zone, and big concerts follow at night. Bring old clothes and a waterproof phone pouch.
  ja:
    name: 保寧マッドフェスティバル
    description: 干潟の泥で作った化粧品の宣伝行事が、世界の旅行者が集う夏の祭りになりました。大川海水浴場のそばで泥の滑り台を滑り、泥の放水を浴びて踊るうちに、だれもが同じ灰色になります。家族向けの区域もあり、夜には大きなライブが開かれます。汚れてもよい服と携帯電話の防水ケースをお持ちください。
  zh-Hans:
    name: 保宁泥浆节
    description: 原本为推广滩涂泥化妆品而办的活动，如今成了各国游客的夏日狂欢。在大川海水浴场旁滑泥浆滑梯，迎着泥浆水炮跳舞，不一会儿人人都是一身灰色。家庭游客有专门区域，夜里还有大型演出。请带上不怕脏的旧衣服和手机防水袋。
  es:
    name: Festival del Barro de Boryeong
    description: Lo que empezó como promoción de cosméticos de lodo marino es hoy una fiesta de verano para viajeros de todo el mundo. Junto a la playa de Daecheon, la gente se desliza y baila bajo cañones de barro hasta quedar del mismo gris. Hay una zona familiar y grandes conciertos de noche. Lleve ropa vieja y una funda impermeable para el teléfono.
  pt:
    name: Festival da Lama de Boryeong
    description: O que começou como divulgação de cosméticos de lama marinha é hoje uma festa de verão para viajantes do mundo todo. Ao lado da praia de Daecheon, as pessoas escorregam e dançam sob canhões de lama até ficarem do mesmo cinza. Há uma área para famílias e grandes shows à noite. Leve roupa velha e capa impermeável para o celular.
  vi:
    name: Lễ hội bùn Boryeong
    description: Từ một sự kiện quảng bá mỹ phẩm bùn biển, nơi đây đã thành ngày hội hè của du khách khắp thế giới. Bên bãi biển Daecheon, mọi người trượt bùn, nhảy múa dưới vòi phun bùn đến khi ai cũng xám như nhau. Gia đình có khu riêng, còn buổi tối có nhạc hội lớn. Hãy mang quần áo cũ và túi chống nước cho điện thoại.
  th:
    name: เทศกาลโคลนโพรยอง
    description: งานที่เริ่มจากการประชาสัมพันธ์เครื่องสำอางโคลนทะเลกลายเป็นงานฉลองฤดูร้อนของนักเดินทางทั่วโลก ข้างหาดแทชอน ผู้คนเล่นสไลเดอร์และเต้นรับปืนฉีดโคลนจนเป็นสีเทาเหมือนกันหมด มีโซนสำหรับครอบครัวแยกไว้ และกลางคืนมีคอนเสิร์ตใหญ่ ควรเตรียมเสื้อผ้าเก่ากับซองกันน้ำสำหรับโทรศัพท์มาด้วย
  id:
    name: Festival Lumpur Boryeong
    description: Acara yang semula mempromosikan kosmetik lumpur laut kini menjadi pesta musim panas bagi pelancong dari seluruh dunia. Di samping Pantai Daecheon, orang meluncur dan menari di bawah semburan meriam lumpur hingga semuanya sama kelabu. Keluarga punya zona sendiri, dan konser besar menyusul pada malam hari. Bawalah pakaian lama dan kantong ponsel kedap air.
