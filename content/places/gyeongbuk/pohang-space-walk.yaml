id: tour-2784715
region: gyeongbuk
lat: 36.0652
lng: 129.3903
address: 경상북도 포항시 북구 환호공원길 30
importance: 3
category: culture
placeType: landmark
era: modern
isTop100: true
texts:
  ko:
    name: 스페이스워크
    description: 멀리서는 롤러코스터처럼 보이지만 열차는 없습니다. 두 발로 걸어 오르는 조각 작품입니다. 독일 작가 하이케 무터와 울리히 겐트가 설계하고, 철강 회사 포스코가 만들어 2021년 포항시에 기증했습니다. 길이 333미터의 트랙에 717개의 계단이 놓였고, 걸음과 바람에 따라 조금씩 흔들립니다. 거꾸로 도는 고리는 지날 수 없어 양쪽 길을 각각 되돌아와야 합니다. 높은 곳에서는 영일만 건너 이 도시를 키운 제철소가 보입니다. 비나 강풍에는 출입이 제한됩니다.
  en:
    name: Pohang Space Walk
    description: 'It looks like a roller coaster, but there is no train: this is a sculpture you climb. Designed by the German artists Heike Mutter and Ulrich Genth, it was given to Pohang by the steelmaker POSCO in 2021. The 333-metre track has 717 steps and sways slightly with footsteps and wind. The upside-down loop cannot be walked, so each branch is a return trip. From the top, look across Yeongil Bay to the steelworks that built this city. Access is suspended in rain or strong wind.'
  ja:
    name: スペースウォーク
    description: 遠目にはジェットコースターですが、車両はありません。自分の足で登る彫刻作品です。ドイツの作家ハイケ・ムッターとウルリッヒ・ゲントが設計し、鉄鋼会社のポスコが2021年に浦項市へ寄贈しました。全長333メートルの軌道に717段の階段があり、歩みや風に合わせて少し揺れます。宙返りの輪は通れないため、左右の道をそれぞれ往復します。高い所からは、迎日湾の向こうにこの街を育てた製鉄所が見えます。雨や強風の日は入れません。
  zh-Hans:
    name: 浦项太空步道
    description: 远看像过山车，却没有列车，这是一件可以亲自攀登的雕塑。它由德国艺术家海克·穆特和乌尔里希·根特设计，钢铁企业浦项制铁于2021年捐赠给浦项市。全长333米的轨道上有717级台阶，会随着脚步和海风微微晃动。倒转的圆环无法通行，两边的路都要原路折返。站在高处，可以望见迎日湾对岸那座造就了这座城市的钢铁厂。遇到下雨或大风时暂停开放。
  es:
    name: Space Walk de Pohang
    description: 'Parece una montaña rusa, pero no hay tren: es una escultura que se sube a pie. La diseñaron los artistas alemanes Heike Mutter y Ulrich Genth, y la siderúrgica POSCO la donó a Pohang en 2021. Sus 333 metros tienen 717 escalones y oscilan un poco con los pasos y el viento. El bucle invertido no se puede recorrer, así que cada ramal es de ida y vuelta. Desde arriba verá, al otro lado de la bahía de Yeongil, la acería que levantó esta ciudad. Cierra con lluvia o viento fuerte.'
  pt:
    name: Space Walk de Pohang
    description: 'Parece uma montanha-russa, mas não há trem: é uma escultura que se sobe a pé. Projetada pelos artistas alemães Heike Mutter e Ulrich Genth, foi doada a Pohang pela siderúrgica POSCO em 2021. Seus 333 metros têm 717 degraus e balançam um pouco com os passos e o vento. Não dá para passar pelo laço invertido, então cada ramal é de ida e volta. Do alto, veja do outro lado da baía de Yeongil a usina que ergueu esta cidade. O acesso fecha com chuva ou vento forte.'
  vi:
    name: Space Walk Pohang
    description: 'Trông như tàu lượn siêu tốc nhưng không có toa nào: đây là tác phẩm điêu khắc để bạn tự leo. Công trình do hai nghệ sĩ Đức Heike Mutter và Ulrich Genth thiết kế, được hãng thép POSCO tặng Pohang năm 2021. Đường ray dài 333 mét có 717 bậc, khẽ đung đưa theo bước chân và gió. Vòng lộn ngược không đi qua được, nên mỗi nhánh đều phải quay lại. Từ trên cao, hãy nhìn qua vịnh Yeongil tới nhà máy thép đã làm nên thành phố. Khi mưa hoặc gió mạnh, lối lên sẽ đóng.'
  th:
    name: สเปซวอล์กโพฮัง
    description: มองไกล ๆ เหมือนรถไฟเหาะ แต่ไม่มีขบวนรถ เพราะนี่คือประติมากรรมที่ให้คนเดินขึ้น ออกแบบโดยไฮเคอ มุทเทอร์ และอุลริช เกนท์ ศิลปินเยอรมัน บริษัทเหล็กพอสโกมอบให้เมืองโพฮังใน ค.ศ. 2021 รางยาว 333 เมตรมีบันได 717 ขั้น และแกว่งเบา ๆ ตามฝีเท้ากับลม ห่วงตีลังกาเดินผ่านไม่ได้ แต่ละฝั่งจึงต้องเดินย้อนกลับ จากด้านบนมองข้ามอ่าวยองอิลจะเห็นโรงถลุงเหล็กที่สร้างเมืองนี้ วันฝนตกหรือลมแรงจะงดให้ขึ้น
  id:
    name: Space Walk Pohang
    description: 'Bentuknya seperti roller coaster, tetapi tanpa kereta: ini patung yang bisa didaki. Dirancang seniman Jerman Heike Mutter dan Ulrich Genth, karya ini dihadiahkan perusahaan baja POSCO kepada Pohang pada 2021. Lintasan sepanjang 333 meter ini memiliki 717 anak tangga dan sedikit berayun oleh langkah serta angin. Putaran terbaliknya tak bisa dilalui, jadi tiap cabang ditempuh bolak-balik. Dari atas, pandanglah pabrik baja yang membesarkan kota ini di seberang Teluk Yeongil. Akses ditutup saat hujan atau angin kencang.'
