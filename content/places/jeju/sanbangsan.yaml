id: tour-127861
region: jeju
lat: 33.2424
lng: 126.314
address: 제주특별자치도 서귀포시 안덕면 사계리
importance: 3
category: nature
placeType: mountain
designation: scenic-site
texts:
  ko:
    name: 산방산
    description: 전설에 따르면 화가 난 옥황상제가 한라산 꼭대기를 뽑아 던진 것이 이 산입니다. 실제로는 끈적한 용암이 멀리 흐르지 못하고 제자리에서 부풀어 굳은 용암돔이어서 분화구가 없습니다. 산기슭의 절에서 계단을 오르면 불상을 모신 자연 동굴이 나오는데, 산속의 방이라는 이름이 여기서 왔습니다. 굴 앞에서 돌아보면 용머리해안이 바다로 뻗어 있습니다. 정상부는 보호를 위해 출입이 제한되며, 이른 봄에는 산 아래 밭이 유채꽃으로 노랗게 물듭니다.
  en:
    name: Sanbangsan Mountain
    description: According to legend, the angry Jade Emperor tore off the top of Hallasan and threw it here. In fact this is a lava dome, with no crater, formed from lava too sticky to flow away. Steps climb from the temples at its foot to a natural cave sheltering a Buddha, the mountain room that gives Sanbangsan its name. Turn around there to see the Yongmeori coast reaching into the sea. The summit is closed for conservation. In early spring, canola turns the fields below yellow.
  ja:
    name: 山房山
    description: 伝説では、怒った玉皇上帝が漢拏山の頂を引き抜いて投げたものがこの山だといいます。実際は、粘り気の強い溶岩が流れずに盛り上がって固まった溶岩ドームで、火口はありません。ふもとの寺から階段を上ると仏像をまつる天然の洞窟があり、山の中の部屋という名はここから来ています。洞窟の前で振り返ると、海へ突き出す龍頭海岸が見えます。山頂は保護のため立ち入りが制限されています。早春には、すそ野の畑が菜の花で黄色く染まります。
  zh-Hans:
    name: 山房山
    description: 传说玉皇大帝一怒之下拔起汉拏山的山顶，扔到了这里。实际上，它是黏稠的熔岩无法流远、就地隆起凝固而成的熔岩穹丘，所以没有火山口。从山脚的寺院拾级而上，有一处供奉佛像的天然洞窟，山房之名就来自这间山中之屋。在洞口回头望去，龙头海岸正伸向大海。山顶因保护需要而限制进入。早春时节，山下的田野会被油菜花染成一片金黄。
  es:
    name: Monte Sanbangsan
    description: 'Según la leyenda, el Emperador de Jade, furioso, arrancó la cima del Hallasan y la arrojó aquí. En realidad es un domo sin cráter, formado por una lava demasiado viscosa para fluir. Desde los templos de la base, unas escaleras suben a una cueva natural que cobija un Buda: es la habitación de la montaña que da nombre a Sanbangsan. Vuélvase allí para ver la costa de Yongmeori adentrarse en el mar. La cumbre está cerrada por conservación. Al empezar la primavera, la colza tiñe de amarillo los campos.'
  pt:
    name: Monte Sanbangsan
    description: 'Segundo a lenda, o Imperador de Jade, furioso, arrancou o topo do Hallasan e o atirou aqui. Na verdade, trata-se de um domo sem cratera, formado por lava viscosa demais para escorrer. Dos templos no sopé, degraus sobem a uma gruta natural que abriga um Buda: é o quarto da montanha que dá nome a Sanbangsan. Ali, vire-se para ver a costa de Yongmeori avançar mar adentro. O cume está fechado para preservação. No início da primavera, a canola tinge de amarelo os campos abaixo.'
  vi:
    name: Núi Sanbangsan
    description: Theo truyền thuyết, Ngọc Hoàng nổi giận đã nhổ đỉnh Hallasan ném xuống đây. Thực ra đây là một vòm dung nham không có miệng núi, hình thành từ dung nham quá đặc nên không chảy đi được. Từ các ngôi chùa dưới chân núi, bậc thang dẫn lên hang tự nhiên thờ Phật, chính là căn phòng trong núi đã cho Sanbangsan cái tên. Quay lại nhìn, bạn sẽ thấy bờ Yongmeori vươn ra biển. Đỉnh núi đóng cửa để bảo tồn. Đầu xuân, hoa cải nhuộm vàng những cánh đồng bên dưới.
  th:
    name: ภูเขาซันบังซาน
    description: ตำนานเล่าว่าเง็กเซียนฮ่องเต้กริ้วจนถอนยอดเขาฮัลลาซานขว้างมาตกที่นี่ แท้จริงแล้วนี่คือโดมลาวาที่ไม่มีปากปล่อง เกิดจากลาวาซึ่งหนืดเกินกว่าจะไหลไปไหน จากวัดที่เชิงเขามีบันไดขึ้นสู่ถ้ำธรรมชาติที่ประดิษฐานพระพุทธรูป อันเป็นที่มาของชื่อซึ่งแปลว่าห้องในภูเขา เมื่อหันกลับมาจะเห็นชายฝั่งยงมอรียื่นลงทะเล ยอดเขาปิดเพื่อการอนุรักษ์ ช่วงต้นฤดูใบไม้ผลิ ทุ่งเบื้องล่างจะเหลืองอร่ามด้วยดอกคาโนลา
  id:
    name: Gunung Sanbangsan
    description: Menurut legenda, Kaisar Giok yang murka mencabut puncak Hallasan dan melemparkannya kemari. Sebenarnya ini kubah lava tanpa kawah, terbentuk dari lava yang terlalu kental untuk mengalir. Dari kuil-kuil di kakinya, tangga naik ke gua alami yang menaungi arca Buddha, kamar gunung yang menjadi asal nama Sanbangsan. Berbaliklah di sana untuk melihat pesisir Yongmeori menjorok ke laut. Puncaknya ditutup demi pelestarian. Pada awal musim semi, bunga kanola menguningkan ladang di bawahnya.
