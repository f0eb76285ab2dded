id: tour-3028462
region: gyeongbuk
lat: 36.130979
lng: 128.332319
address: 경상북도 구미시 역전로
importance: 2
startDate: '2026-11-06'
endDate: '2026-11-08'
texts:
  ko:
    name: 구미라면축제
    description: 큰 라면 공장이 있는 산업 도시 구미는 가을이면 역 앞 거리를 긴 라면 식당으로 바꿉니다. 요리사들이 익숙한 봉지 라면에 저마다의 재료를 더해 색다른 한 그릇을 내놓습니다. 공장에서 갓 튀겨 나온 라면을 살 수 있다는 점이 이곳만의 매력입니다. 기차에서 내리면 바로 축제장이라 찾아가기도 쉽습니다.
  en:
    name: Gumi Ramyeon Festival
    description: Gumi, an industrial city with a major instant noodle factory, turns the streets outside its station into one long ramyeon restaurant each autumn. Cooks add their own ingredients to the familiar packets and serve bowls you will not find elsewhere. The special draw is buying noodles freshly fried at the plant. Step off the train and you are already there.
  ja:
    name: 亀尾ラーメン祭り
    description: 大きな即席麺工場のある産業都市、亀尾は、秋になると駅前の通りを長いラーメン食堂に変えます。料理人たちがおなじみの袋麺に思い思いの具材を加え、ひと味違う一杯を出します。工場で揚げたばかりの麺を買えるのが、ここならではの魅力です。列車を降りればすぐ会場です。
  zh-Hans:
    name: 龟尾拉面节
    description: 工业城市龟尾拥有大型方便面工厂，每到秋天就把站前街道变成一家长长的拉面餐厅。厨师们给熟悉的袋装面配上各自的食材，端出别具一格的一碗。能买到工厂刚炸好的方便面，是这里独有的乐趣。一下火车就是会场，十分方便。
  es:
    name: Festival del Ramyeon de Gumi
    description: Gumi, ciudad industrial con una gran fábrica de fideos instantáneos, convierte cada otoño las calles de su estación en un largo restaurante de ramyeon. Los cocineros añaden sus propios ingredientes a los paquetes de siempre y sirven tazones originales. El gran atractivo es comprar fideos recién fritos en la planta. Basta con bajar del tren para estar en la fiesta.
  pt:
    name: Festival do Ramyeon de Gumi
    description: Gumi, cidade industrial com uma grande fábrica de macarrão instantâneo, transforma todo outono as ruas da estação em um longo restaurante de ramyeon. Os cozinheiros juntam seus ingredientes aos pacotes de sempre e servem tigelas originais. O grande atrativo é comprar o macarrão recém-frito na fábrica. Basta descer do trem para estar na festa.
  vi:
    name: Lễ hội mì ramyeon Gumi
    description: Gumi, thành phố công nghiệp có nhà máy mì ăn liền lớn, biến phố trước ga thành một quán ramyeon dài vào mỗi mùa thu. Các đầu bếp thêm nguyên liệu riêng vào gói mì quen thuộc để tạo những tô mì mới lạ. Điểm hấp dẫn nhất là mua được mì vừa chiên xong từ nhà máy. Bước xuống tàu là bạn đã tới hội.
  th:
    name: เทศกาลรามยอนคูมี
    description: คูมีเป็นเมืองอุตสาหกรรมที่มีโรงงานบะหมี่กึ่งสำเร็จรูปขนาดใหญ่ ทุกฤดูใบไม้ร่วงถนนหน้าสถานีจะกลายเป็นร้านรามยอนยาวเหยียด พ่อครัวเติมวัตถุดิบของตนลงในบะหมี่ซองที่คุ้นเคยจนได้ชามแปลกใหม่ จุดเด่นคือได้ซื้อบะหมี่ที่เพิ่งทอดจากโรงงาน ลงจากรถไฟก็ถึงงานทันที
  id:
    name: Festival Ramyeon Gumi
    description: Gumi, kota industri dengan pabrik mi instan besar, mengubah jalan di depan stasiunnya menjadi restoran ramyeon yang panjang setiap musim gugur. Para koki menambahkan bahan pilihan pada mi kemasan biasa dan menyajikan kreasi unik. Daya tarik khasnya adalah membeli mi yang baru digoreng di pabrik. Begitu turun dari kereta, Anda sudah sampai.
