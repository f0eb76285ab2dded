id: tour-3035607
region: seoul
lat: 37.571625
lng: 126.976768
address: 서울특별시 종로구 세종대로 지하172
importance: 2
startDate: '2026-12-11'
endDate: '2027-01-10'
texts:
  ko:
    name: 광화문 마켓
    description: 겨울이면 경복궁 앞 광화문광장에 크리스마스 마을이 들어섭니다. 커다란 트리 둘레의 작은 가게에서 겨울 소품과 따뜻한 간식을 팔고, 해마다 주제를 달리한 사진 공간과 체험이 마련됩니다. 옛 궁궐의 정문과 성탄 불빛이 한 화면에 담기는 곳입니다. 해가 진 뒤에 들러 청계천까지 걸어 보시기 바랍니다.
  en:
    name: Gwanghwamun Christmas Market
    description: Each winter a Christmas village appears on Gwanghwamun Square, in front of Gyeongbokgung Palace. Little shops around a tall tree sell seasonal gifts and warm snacks, while photo settings and activities follow the theme of the year. Here an old palace gate and Christmas lights fit into one picture. Come after sunset, then walk on to Cheonggyecheon Stream.
  ja:
    name: 光化門マーケット
    description: 冬になると、景福宮前の光化門広場にクリスマスの村が現れます。大きなツリーを囲む小さな店には季節の雑貨や温かいおやつが並び、その年のテーマに合わせた撮影スポットや体験も用意されます。古い王宮の門とクリスマスの明かりが一枚に収まる場所です。日が暮れてから訪れ、清渓川まで歩いてみてください。
  zh-Hans:
    name: 光化门圣诞市集
    description: 每到冬天，景福宫前的光化门广场就会出现一座圣诞村。大圣诞树周围的小店出售应季饰品和热乎的点心，拍照场景与体验活动则随当年主题变换。在这里，古老的宫门和圣诞灯火可以同框。建议日落后前来，再顺路走到清溪川。
  es:
    name: Mercado Navideño de Gwanghwamun
    description: Cada invierno aparece una aldea navideña en la plaza Gwanghwamun, frente al palacio Gyeongbokgung. Las casetas que rodean un gran árbol venden regalos y bocados calientes, y los decorados y actividades siguen el tema del año. Aquí caben en una misma foto una puerta palaciega y las luces de Navidad. Venga al anochecer y continúe hasta el arroyo Cheonggyecheon.
  pt:
    name: Mercado de Natal de Gwanghwamun
    description: Todo inverno surge uma vila natalina na praça Gwanghwamun, diante do palácio Gyeongbokgung. As barracas ao redor de uma grande árvore vendem presentes e petiscos quentes, e os cenários e as atividades seguem o tema do ano. Aqui, um portão de palácio e as luzes de Natal cabem na mesma foto. Venha ao anoitecer e siga até o riacho Cheonggyecheon.
  vi:
    name: Chợ Giáng sinh Gwanghwamun
    description: Mỗi mùa đông, một ngôi làng Giáng sinh mọc lên ở quảng trường Gwanghwamun, trước cung Gyeongbokgung. Các quầy nhỏ quanh cây thông lớn bán quà theo mùa và đồ ăn nóng, còn góc chụp ảnh và hoạt động thay đổi theo chủ đề từng năm. Ở đây, cổng cung xưa và đèn Giáng sinh nằm chung một khung hình. Hãy đến sau hoàng hôn rồi dạo tiếp tới suối Cheonggyecheon.
  th:
    name: ตลาดคริสต์มาสควังฮวามุน
    description: ทุกฤดูหนาวจะมีหมู่บ้านคริสต์มาสตั้งขึ้นที่จัตุรัสควังฮวามุนหน้าพระราชวังคยองบกกุง ร้านเล็ก ๆ รอบต้นคริสต์มาสใหญ่ขายของขวัญและของว่างอุ่น ๆ ส่วนมุมถ่ายภาพและกิจกรรมเปลี่ยนตามแนวคิดของแต่ละปี ที่นี่ประตูวังกับไฟคริสต์มาสอยู่ในภาพเดียวกันได้ ควรมาหลังพระอาทิตย์ตกแล้วเดินต่อไปยังคลองชองกเยชอน
  id:
    name: Pasar Natal Gwanghwamun
    description: Setiap musim dingin, sebuah desa Natal muncul di Alun-alun Gwanghwamun, di depan Istana Gyeongbokgung. Kios di sekeliling pohon besar menjual pernak-pernik dan camilan hangat, sementara latar foto dan kegiatannya mengikuti tema tahunan. Di sini gerbang istana dan lampu Natal muat dalam satu foto. Datanglah selepas senja, lalu berjalanlah ke Kali Cheonggyecheon.
